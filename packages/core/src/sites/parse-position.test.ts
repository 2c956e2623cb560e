import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePosition, printPosition } from './parse-position';

test.each([
  ['45.75, 4.85', 45.75, 4.85],
  ['45.75,4.85', 45.75, 4.85],
  [' (−33.9 18.4) ', -33.9, 18.4],
  ['45,75 ; 4,85', 45.75, 4.85],
  ['45°45\'00.0"N 4°51\'00.0"E', 45.75, 4.85],
  ['33.5° S, 70.5° O', -33.5, -70.5],
  ['geo:45.75,4.85', 45.75, 4.85],
  ['https://maps.example/place/Depot/@45.7,4.8,17z/data=!3d45.75!4d4.85', 45.75, 4.85],
  ['https://maps.example/#map=17/45.75/-4.85', 45.75, -4.85],
])('%s is read as a position', (pasted, lat, lng) => {
  expect(parsePosition(pasted)).toEqual({ lat, lng });
});

test.each(['', '45.75', '45,75', '91, 0', '0, 181', '18 rue des Frênes', '1, 2, 3'])(
  '"%s" is no position',
  (pasted) => {
    expect(parsePosition(pasted)).toBeNull();
  },
);

test('a printed position reads back as the same place', () => {
  const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      expect(parsePosition(printPosition({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 5),
        lng: expect.closeTo(lng, 5),
      });
    }),
    { seed: 1 },
  );
});
