import { ruleSetForZone, type RuleSetName } from '../labour/rule-set-names';

/** The ISO 4217 codes in circulation, the most used first. */
export const CURRENCIES = `EUR GBP USD CAD CHF AUD
  AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CDF CLP
  CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD HKD HNL
  HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD
  LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB
  PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP
  SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER
  ZAR ZMW ZWG`.split(/\s+/);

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
