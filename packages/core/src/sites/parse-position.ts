import type { Position } from './distance';

const DEGREES = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;
const SEXAGESIMAL = String.raw`(\d{1,3}(?:\.\d+)?)\s*°\s*(?:([\d.]+)\s*['′]\s*)?(?:([\d.]+)\s*["″]\s*)?`;

const DECIMAL_PAIRS = [
  new RegExp(String.raw`^\(?${DEGREES}(?:\s*[,;]\s+|\s*;|\s+)${DEGREES}\)?$`),
  // With no space, "45,75" is a French decimal and not a pair.
  /^(?:geo:)?([+-]?\d{1,3}\.\d+),([+-]?\d{1,3}\.\d+)$/,
  /^([+-]?\d{1,3},\d+)[\s,;]+([+-]?\d{1,3},\d+)$/,
  // In a map's link, the place itself comes before the centre of the view.
  new RegExp(`^https?:.*!3d${DEGREES}!4d${DEGREES}`),
  new RegExp(
    String.raw`^https?:.*(?:@|[?&](?:q|ll|query)=|#map=\d+/)${DEGREES}(?:,|%2C|/)${DEGREES}`,
  ),
];
const COMPASS_PAIR = new RegExp(String.raw`^${SEXAGESIMAL}([NS])[\s,]*${SEXAGESIMAL}([EWO])$`, 'i');

function fromCompass([degrees, minutes = '0', seconds = '0', side = '']: string[]): number {
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[NE]/i.test(side) ? size : -size;
}

function readPair(text: string): number[] {
  const compass = COMPASS_PAIR.exec(text);
  if (compass) return [fromCompass(compass.slice(1, 5)), fromCompass(compass.slice(5))];
  const decimal = DECIMAL_PAIRS.map((pattern) => pattern.exec(text)).find(Boolean);
  return decimal?.slice(1).map((part) => Number(part.replace(',', '.'))) ?? [];
}

/** Reads coordinates as they are pasted: decimals, degrees and minutes, or a link to a map. */
export function parsePosition(pasted: string): Position | null {
  const [lat = NaN, lng = NaN] = readPair(pasted.trim().replaceAll('−', '-'));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Six decimals are about ten centimetres. */
export function printPosition({ lat, lng }: Position): string {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}
