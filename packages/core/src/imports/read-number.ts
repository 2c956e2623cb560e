import Big from 'big.js';
import { CURRENCIES } from '../money/currencies';

export type DecimalMark = 'point' | 'comma';

const UNITS = new RegExp(
  [
    String.raw`(?:/|\bper |\bpar )\s?(?:h|hr|hour|heure)\b`,
    String.raw`(?:\b(?:US|CA|AU|NZ|C|A))?\p{Sc}`,
    String.raw`(?<![a-z])(?:euros?|${CURRENCIES.join('|')})(?![a-z])`,
  ].join('|'),
  'giu',
);

const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d+))?$/,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/,
};

const MAX_LENGTH = 60;

/** The decimal string that a text means under each decimal mark: "1,234" has two readings. */
export function readNumber(text: string): Partial<Record<DecimalMark, string>> {
  if (text.length > MAX_LENGTH) return {};
  const [figure = '', exponent = 0] = text
    .normalize('NFKC')
    .replace(/^(\d+) ?€ ?(\d\d)$/, '$1,$2')
    .replace(UNITS, '')
    .replace('−', '-')
    .trim()
    .split(/(?<=\d)e(?=[+-]\d\d?$)/i);
  const readWith = (mark: DecimalMark): string | undefined => {
    const [, sign, whole = '', decimals] = SPELLINGS[mark].exec(figure) ?? [];
    if ((!whole && !decimals) || (exponent && whole.length > 1)) return undefined;
    const digits = `0${whole.replace(/\D/g, '')}.${decimals ?? 0}e${exponent}`;
    return new Big(sign === '-' ? `-${digits}` : digits).toFixed();
  };
  return { point: readWith('point'), comma: readWith('comma') };
}

/** For a figure too small to have thousands, such as a latitude: any mark is a decimal one. */
export function readSmallNumber(text: string): number | undefined {
  const { point } = readNumber(text.replace(',', '.').replace(/°$/, ''));
  return point === undefined ? undefined : Number(point);
}

/** A distance is whole, so the mark in "1,500 m" sets thousands apart. */
export function readMetres(text: string): number | undefined {
  const { point, comma } = readNumber(text.replace(/ ?m$/i, ''));
  const whole = [Number(point), Number(comma)].filter(Number.isInteger);
  return whole.length > 0 ? Math.max(...whole) : undefined;
}
