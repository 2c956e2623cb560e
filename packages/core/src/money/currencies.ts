import { ruleSetForZone, type RuleSetName } from '../labour/rule-set-names';

const BY_ZONE: [string, RegExp][] = [
  ['AUD', /^Australia\//],
  ['CAD', /^America\/(Toronto|Montreal|Vancouver|Edmonton|Winnipeg|Regina|Halifax|St_Johns)$/],
  ['CHF', /^Europe\/Zurich$/],
  ['CZK', /^Europe\/Prague$/],
  ['DKK', /^Europe\/Copenhagen$/],
  ['HUF', /^Europe\/Budapest$/],
  ['MAD', /^Africa\/Casablanca$/],
  ['NOK', /^Europe\/Oslo$/],
  ['NZD', /^Pacific\/Auckland$/],
  ['PLN', /^Europe\/Warsaw$/],
  ['RON', /^Europe\/Bucharest$/],
  ['SEK', /^Europe\/Stockholm$/],
];

const BY_RULES: Partial<Record<RuleSetName, string>> = {
  france: 'EUR',
  germany: 'EUR',
  eu: 'EUR',
  uk: 'GBP',
  'us-federal': 'USD',
};

/** A first guess for sign-up, since a browser tells its time zone but not its currency. */
export function currencyForZone(timeZone: string): string | undefined {
  return (
    BY_ZONE.find(([, zones]) => zones.test(timeZone))?.[0] ?? BY_RULES[ruleSetForZone(timeZone)]
  );
}
