/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd' };

/** Lower case and no accents. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[œæßøłđ]/g, (letter) => PLAIN_LETTERS[letter] ?? '');
}

export function wordsOf(text: string): string[] {
  return fold(text.replace(/['’‘ʼ`´]/g, '')).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** The same for "Hourly cost", "hourly_cost" and "HourlyCost". */
export function keyOf(text: string): string {
  return wordsOf(text).join('');
}

/** The same for "North Depot" and "north-depot", but not for "Dock 1-12" and "Dock 11-2". */
export function titleKey(title: string): string {
  return wordsOf(title).join(' ') || title;
}

/** The same for "Éloïse Lecœur" and "LECOEUR, Eloise". */
export function nameKey(name: string): string {
  return wordsOf(name).sort().join(' ') || name;
}

/** Finds a word's meaning, given each meaning's spellings with commas between them. */
export function vocabulary<Meaning extends string>(
  spellings: Partial<Record<Meaning, string>>,
): (text: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const [meaning, words] of Object.entries(spellings) as [Meaning, string][]) {
    for (const word of words.split(',')) meanings.set(keyOf(word), meaning);
  }
  return (text) => meanings.get(keyOf(text));
}

export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const NOTHING = /^(?:[-–—]+|#?N\/A|n\/a|NULL|null)$/;

/** Drops what spreadsheets add: stray spaces, marks for "nothing", guards that keep a cell as text. */
export function cleanCell(raw: string): string {
  if (!raw) return raw;
  const text = raw
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@＝＋－＠]|\d+$)/, '');
  return NOTHING.test(text) ? '' : text;
}
