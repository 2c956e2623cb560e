import { expect, test } from 'vitest';
import { createGazetteer } from './gazetteer';

const gazetteer = createGazetteer();

test.each([
  ['12 rue de Paris, 69003 Lyon', 45.7, 4.8],
  ['18 RUE DES FRÊNES 69960 CORBAS, FRANCE', 45.7, 4.9],
  ['saint etienne', 45.4, 4.4],
  ['10 Downing Street, London', 51.5, -0.1],
  ['350 5th Avenue, New York, NY 10001', 40.7, -74.0],
  ['Paris, TX', 33.7, -95.6],
  ['Lyon 69003', 45.7, 4.8],
  ['94103', 37.8, -122.4],
])('finds the town or postcode of "%s", as an approximate pin', async (address, lat, lng) => {
  expect(await gazetteer.geocode(address)).toEqual({
    lat: expect.closeTo(lat, 1),
    lng: expect.closeTo(lng, 1),
    approximate: true,
  });
});

test.each(['', 'zzyzxq qqq', `"'); --`])('finds nothing for "%s"', async (address) => {
  expect(await gazetteer.geocode(address)).toBeNull();
});
