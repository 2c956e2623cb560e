export const RULE_SET_NAMES = [
  'none',
  'france',
  'germany',
  'uk',
  'eu',
  'us-federal',
  'us-california',
] as const;
export type RuleSetName = (typeof RULE_SET_NAMES)[number];

const ZONES: [RuleSetName, RegExp][] = [
  [
    'france',
    /^(Europe\/Paris|America\/(Guadeloupe|Martinique|Cayenne)|Indian\/(Reunion|Mayotte))$/,
  ],
  ['germany', /^Europe\/(Berlin|Busingen)$/],
  ['uk', /^(Europe\/London|GB)$/],
  ['eu', /^Europe\/(Amsterdam|Athens|Bratislava|Brussels|Bucharest|Budapest|Copenhagen|Dublin)$/],
  ['eu', /^Europe\/(Helsinki|Lisbon|Ljubljana|Luxembourg|Madrid|Malta|Mariehamn|Nicosia|Prague)$/],
  ['eu', /^Europe\/(Riga|Rome|Sofia|Stockholm|Tallinn|Vienna|Vilnius|Warsaw|Zagreb)$/],
  ['eu', /^(Africa\/Ceuta|Asia\/(Famagusta|Nicosia)|Atlantic\/(Azores|Canary|Madeira))$/],
  ['us-federal', /^America\/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix)$/],
  ['us-federal', /^America\/(Los_Angeles|Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak)$/],
  ['us-federal', /^America\/((Indiana|Kentucky|North_Dakota)\/.+|Indianapolis|Louisville)$/],
  ['us-federal', /^(Pacific\/Honolulu|US\/.+)$/],
];

/** The set that a zone clearly implies. No zone is California's alone, so the US gets federal. */
export function ruleSetForZone(timeZone: string): RuleSetName {
  return ZONES.find(([, pattern]) => pattern.test(timeZone))?.[0] ?? 'none';
}
