import './time/zone-data';
import { expect, test } from 'vitest';
import { createFormat } from './format';

const PARIS = 'Europe/Paris';
const [en, fr] = ['en', 'fr'].map((language) =>
  createFormat(language, { currency: 'EUR', timeZone: PARIS }, PARIS),
);
const plain = (...figures) => figures.map((figure) => figure.replace(/\s/g, ' '));

test('figures follow the language, and a missing amount is not a zero', () => {
  const figures = (format) =>
    plain(
      format.hours(465),
      format.signedMinutes(-24),
      format.money('1234.50'),
      format.money(null),
    );
  expect(figures(en)).toEqual(['7.75 h', '−24 min', '€1,234.50', '–']);
  expect(figures(fr)).toEqual(['7,75 h', '−24 min', '1 234,50 €', '–']);
});

test('times are the site’s, with a zone label only when the device is elsewhere', () => {
  const night = ['2027-01-12T21:00:00.000Z', '2027-01-13T05:00:00.000Z'];
  expect(plain(en.timeRange(...night))).toEqual(['22:00–06:00 +1']);
  expect(en.time(night[1], 'Europe/Berlin')).toBe('06:00');
  expect(en.time(night[1], 'Asia/Dubai')).toMatch(/^09:00 (GST|GMT\+4)$/);
});

test('a range names its month and year once, and both when they differ', () => {
  expect(en.range({ from: '2027-01-11', to: '2027-01-17' })).toBe('11 – 17 Jan');
  expect(en.range({ from: '2026-12-28', to: '2027-01-03' }, 'year')).toBe(
    '28 Dec 2026 – 3 Jan 2027',
  );
});
