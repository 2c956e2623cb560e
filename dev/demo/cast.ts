import type { NewPerson } from '@timesheet/core/api/people';
import type { Role } from '@timesheet/core/roles';

export const COMPANY_NAME = 'Tessier Staffing';
export const ZONE = 'Europe/Paris';
export const PASSWORD = 'tessier demo passphrase';

type Profile = Pick<NewPerson, 'name' | 'role' | 'hourlyCost'>;

const employee = (name: string, hourlyCost: string): Profile => ({
  name,
  role: 'employee',
  hourlyCost,
});

export const PROFILES = {
  claire: { name: 'Claire Fontaine', role: 'admin', hourlyCost: '38.00' },
  paul: { name: 'Paul Garnier', role: 'manager', hourlyCost: '29.50' },
  nadia: { name: 'Nadia Belkacem', role: 'manager', hourlyCost: '28.00' },
  sophie: { name: 'Sophie Lambert', role: 'payroll', hourlyCost: '26.00' },
  marc: { name: 'Marc Delorme', role: 'client' },
  amira: employee('Amira Haddad', '19.40'),
  bastien: employee('Bastien Roux', '21.80'),
  chloe: employee('Chloé Marchand', '18.60'),
  diego: employee('Diego Alvarez', '19.80'),
  elise: employee('Elise Novak', '19.40'),
  farid: employee('Farid Benali', '22.60'),
  gaelle: employee('Gaëlle Morvan', '18.60'),
  hana: employee('Hana Sato', '19.00'),
  ibrahim: employee('Ibrahim Diallo', '20.60'),
  julie: employee('Julie Perrin', '19.20'),
  karim: employee('Karim Mansour', '21.80'),
  lucas: employee('Lucas Ferreira', '21.40'),
  maya: employee('Maya Okafor', '18.60'),
  noah: employee('Noah Lefèvre', '19.20'),
  olga: employee('Olga Petrenko', '19.00'),
  rafael: employee('Rafael Costa', '21.60'),
  samira: employee('Samira Touré', '19.40'),
  tomasz: employee('Tomasz Wolski', '20.00'),
  victor: employee('Victor Nguyen', '22.00'),
  yasmine: employee('Yasmine Cherif', '19.20'),
} satisfies Record<string, Profile>;

export type PersonKey = keyof typeof PROFILES;

/** Whom the dev page signs in for each role. */
export const FACES: Record<Role, PersonKey> = {
  admin: 'claire',
  manager: 'paul',
  payroll: 'sophie',
  employee: 'amira',
  client: 'marc',
};

export function emailOf(person: PersonKey): string {
  return `${person}@${PROFILES[person].role === 'client' ? 'norda' : 'tessier'}.example`;
}
