import { ApiError } from '../api/error';
import type { Language } from '../languages';
import { ADMINS, PLANNERS } from '../roles';

export const IMPORT_KINDS = ['people', 'sites', 'clients', 'shifts'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** Whoever may write a kind of record by hand may import it. */
export const IMPORTERS = {
  people: ADMINS,
  sites: ADMINS,
  clients: ADMINS,
  shifts: PLANNERS,
} as const;

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 400;
export const MAX_IMPORT_MB = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;

export function tooLargeToImport(): ApiError {
  const values = { rows: MAX_IMPORT_ROWS, columns: MAX_IMPORT_COLUMNS, megabytes: MAX_IMPORT_MB };
  return new ApiError('import_too_large', { values });
}

/** What a column can hold, under the heading that exports and templates give it. */
export const FIELD_TITLES = {
  name: { en: 'Name', fr: 'Nom' },
  firstName: { en: 'First name', fr: 'Prénom' },
  lastName: { en: 'Last name', fr: 'Nom de famille' },
  email: { en: 'E-mail', fr: 'E-mail' },
  phone: { en: 'Phone', fr: 'Téléphone' },
  role: { en: 'Role', fr: 'Rôle' },
  hourlyCost: { en: 'Hourly cost', fr: 'Coût horaire' },
  payrollNumber: { en: 'Payroll number', fr: 'Matricule' },
  contractMin: { en: 'Contract hours', fr: 'Heures au contrat' },
  language: { en: 'Language', fr: 'Langue' },
  clientId: { en: 'Client', fr: 'Client' },
  siteIds: { en: 'Limited to sites', fr: 'Limité aux sites' },
  signInName: { en: 'Sign-in name', fr: 'Identifiant de connexion' },
  active: { en: 'Active', fr: 'Actif' },
  address: { en: 'Address', fr: 'Adresse' },
  postcode: { en: 'Postcode', fr: 'Code postal' },
  city: { en: 'Town', fr: 'Ville' },
  lat: { en: 'Latitude', fr: 'Latitude' },
  lng: { en: 'Longitude', fr: 'Longitude' },
  radiusM: { en: 'Radius (m)', fr: 'Rayon (m)' },
  timeZone: { en: 'Time zone', fr: 'Fuseau horaire' },
  segmentId: { en: 'Cost segment', fr: 'Segment de coût' },
  billRate: { en: 'Bill rate', fr: 'Taux de facturation' },
  date: { en: 'Date', fr: 'Date' },
  start: { en: 'Start', fr: 'Début' },
  end: { en: 'End', fr: 'Fin' },
  endDate: { en: 'End date', fr: 'Date de fin' },
  times: { en: 'Times or shift code', fr: 'Horaires ou code' },
  breakMin: { en: 'Break (min)', fr: 'Pause (min)' },
  siteId: { en: 'Site', fr: 'Site' },
  missionId: { en: 'Mission', fr: 'Mission' },
  note: { en: 'Note', fr: 'Note' },
} as const satisfies Record<string, Record<Language, string>>;
export type Field = keyof typeof FIELD_TITLES;

/** The columns of an export, in order. */
// prettier-ignore
export const EXPORTED_FIELDS: Record<ImportKind, Field[]> = {
  people: [
    'name', 'email', 'role', 'phone', 'hourlyCost', 'payrollNumber', 'contractMin', 'language',
    'clientId', 'siteIds', 'active', 'signInName',
  ],
  sites: ['name', 'address', 'clientId', 'segmentId', 'lat', 'lng', 'radiusM', 'timeZone', 'active'],
  clients: ['name', 'billRate', 'active'],
  shifts: [
    'name', 'date', 'start', 'end', 'breakMin', 'siteId', 'missionId', 'note', 'email',
    'payrollNumber', 'signInName',
  ],
};

/** What an import understands: the export's columns, and other ways to give the same things. */
export const IMPORTED_FIELDS: Record<ImportKind, Field[]> = {
  people: [...EXPORTED_FIELDS.people, 'firstName', 'lastName'],
  sites: [...EXPORTED_FIELDS.sites, 'postcode', 'city'],
  clients: EXPORTED_FIELDS.clients,
  shifts: [...EXPORTED_FIELDS.shifts, 'firstName', 'lastName', 'times', 'endDate'],
};

export function isField(name: unknown): name is Field {
  return typeof name === 'string' && Object.hasOwn(FIELD_TITLES, name);
}
