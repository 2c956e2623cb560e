import { FIELD_TITLES, IMPORTED_FIELDS, type Field, type ImportKind } from './fields';
import { keyOf, vocabulary } from './text';

const PERSON =
  'full name, employee, employee name, staff, staff name, staff member, person, worker, ' +
  'team member, user, display name, nom complet, nom prénom, nom et prénom, prénom nom, ' +
  'prénom et nom, salarié, nom du salarié, employé, collaborateur, intérimaire, agent, personne';
const SITE =
  'site, site name, location, location name, work site, workplace, venue, nom du site, lieu, ' +
  'lieu de travail, chantier, établissement';
const CLIENT =
  'client, client name, customer, customer name, nom du client, entreprise utilisatrice';

const NAME_HEADINGS: Record<ImportKind, string> = {
  people: PERSON,
  shifts: PERSON,
  sites: SITE,
  clients: `${CLIENT}, company, company name, société, entreprise, raison sociale`,
};

const OTHER_HEADINGS: Partial<Record<Field, string>> = {
  firstName: 'given name, forename, first, prénoms',
  lastName: 'surname, family name, last, nom d’usage',
  email:
    'e-mail address, mail, work e-mail, employee e-mail, courriel, mél, adresse e-mail, ' +
    'adresse mail, adresse électronique',
  phone:
    'phone number, telephone number, mobile, mobile number, mobile phone, cell, cell phone, tel, ' +
    'portable, tél. portable, téléphone portable, numéro de téléphone, n° de téléphone',
  role: 'access, access level, user role, permission, profil, niveau d’accès',
  hourlyCost:
    'cost, cost per hour, cost/h, cost rate, hourly rate, rate, pay rate, hourly pay, hourly wage, ' +
    'coût, coût/h, coût par heure, taux, taux horaire',
  payrollNumber:
    'payroll no, payroll ID, payroll, employee ID, employee number, employee no, employee code, ' +
    'staff ID, staff number, staff no, personnel number, n° matricule, numéro de matricule, ' +
    'n° salarié, code salarié, numéro de paie',
  contractMin:
    'contracted hours, weekly hours, hours per week, hours a week, heures contrat, ' +
    'heures hebdo, heures hebdomadaires, heures par semaine, durée hebdomadaire',
  clientId: CLIENT,
  active: 'is active, enabled, status, état, en poste',
  address: 'street, street address, full address, address 1, address line 1, rue, adresse postale',
  postcode: 'postal code, zip, zip code, CP',
  city: 'city, commune',
  lat: 'lat',
  lng: 'lng, lon, long',
  radiusM: 'radius, geofence, geofence radius, rayon',
  timeZone: 'tz, fuseau',
  segmentId: 'segment, cost centre, cost center, centre de coût, section analytique',
  billRate:
    'rate, hourly rate, billing rate, charge rate, price, taux, taux horaire, taux facturé, ' +
    'tarif, tarif horaire, prix',
  date: 'day, shift date, work date, start date, shift start date, jour, date de début, date début',
  start:
    'start time, shift start, shift start time, starts, from, time in, in, heure de début, ' +
    'heure début, de, arrivée',
  end:
    'end time, shift end, shift end time, ends, finish, finish time, to, until, time out, out, ' +
    'heure de fin, heure fin, à, départ',
  endDate: 'shift end date, date fin',
  times: 'times, time, shift, shift time, shift times, shift code, horaire, horaires, créneau',
  breakMin:
    'break, breaks, unpaid break, meal break, break length, break duration, break minutes, ' +
    'break mins, break hours, lunch, pause, pause repas, temps de pause, pause non payée',
  siteId: SITE,
  missionId: 'project, projet',
  note: 'notes, comment, comments, commentaire, commentaires, remarque, remarques',
};

function headingsOf(kind: ImportKind): (heading: string) => Field | undefined {
  const others = { ...OTHER_HEADINGS, name: NAME_HEADINGS[kind] };
  const spellings = IMPORTED_FIELDS[kind].map((field) => {
    const { en, fr } = FIELD_TITLES[field];
    return [field, [en, fr, others[field] ?? en].join()];
  });
  return vocabulary<Field>(Object.fromEntries(spellings) as Record<Field, string>);
}

const HEADINGS = {
  people: headingsOf('people'),
  sites: headingsOf('sites'),
  clients: headingsOf('clients'),
  shifts: headingsOf('shifts'),
};

/** These give way to a more exact heading: "Day" beside "Date" holds the weekday. */
const VAGUE = new Set([
  'day',
  'jour',
  'rate',
  'payrate',
  'hourlyrate',
  'taux',
  'tauxhoraire',
  'status',
  'user',
  'employee',
  'location',
  'company',
]);
const MAX_HEADING_LENGTH = 80;

export function fieldOf(kind: ImportKind, heading: string): Field | undefined {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  const spelledOut = heading.replace(/(?<=\w ?)#/, ' no');
  return HEADINGS[kind](spelledOut) ?? HEADINGS[kind](spelledOut.replace(/[([].*|\p{Sc}.*/su, ''));
}

/** The field of each column, or null. No field gets two columns. */
export function matchHeadings(kind: ImportKind, headings: string[]): (Field | null)[] {
  const keys = headings.map(keyOf);
  const found = headings.map((heading) => fieldOf(kind, heading) ?? null);
  // Beside a first name, "Nom" and "Name" are the last name.
  const namesApart = found.includes('firstName') && !found.includes('lastName');
  const fields = found.map((field, index) =>
    namesApart && (keys[index] === 'nom' || keys[index] === 'name') ? 'lastName' : field,
  );
  return fields.map((field, index) => {
    if (!field) return null;
    const exact = fields.findIndex((other, at) => other === field && !VAGUE.has(keys[at] ?? ''));
    return index === (exact < 0 ? fields.indexOf(field) : exact) ? field : null;
  });
}

/** The fields that a list cannot do without, and has no column for. */
export function missingFields(
  kind: ImportKind,
  fields: (Field | null)[],
  hasDays: boolean,
): Field[] {
  const has = (...any: Field[]): boolean => any.some((field) => fields.includes(field));
  const missing: Field[] = has('name', 'firstName', 'lastName', 'email', 'payrollNumber')
    ? []
    : ['name'];
  if (kind !== 'shifts' || hasDays || has('times')) return missing;
  return [...missing, ...(['start', 'end'] as const).filter((field) => !has(field))];
}
