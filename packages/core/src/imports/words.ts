import type { Language } from '../languages';
import type { Role } from '../roles';
import type { Cell, Reading } from './reading';
import { keyOf, vocabulary } from './text';

/** How files spell the values that are words. */
export const WORDS = {
  employee: { en: 'Employee', fr: 'Salarié' },
  manager: { en: 'Manager', fr: 'Responsable' },
  payroll: { en: 'Payroll', fr: 'Paie' },
  admin: { en: 'Admin', fr: 'Administrateur' },
  client: { en: 'Client', fr: 'Client' },
  yes: { en: 'Yes', fr: 'Oui' },
  no: { en: 'No', fr: 'Non' },
  openShift: { en: 'Open shift', fr: 'À pourvoir' },
} as const satisfies Record<string, Record<Language, string>>;

const ROLE_SPELLINGS: Record<Role, string> = {
  employee: 'employee, staff, worker, temp, salarié, salariée, employé, intérimaire',
  manager: 'manager, supervisor, team leader, responsable, chef d’équipe, cheffe d’équipe',
  payroll: 'payroll, paie, gestionnaire de paie',
  admin: 'admin, administrator, administrateur, administratrice',
  client: 'client',
};

const ACTIVE_SPELLINGS = {
  yes: 'yes, y, true, 1, x, active, oui, o, vrai, actif',
  no: 'no, n, false, 0, inactive, deactivated, archived, left, non, faux, inactif, désactivé, sorti',
};

/** A word that is not known, such as a job title in place of a role, is asked about once. */
function wordReader<Meaning extends string>(
  kind: 'role' | 'active',
  spellings: Record<Meaning, string>,
  suggestion?: Meaning,
): (reading: Reading, cell: Cell | undefined) => Meaning | undefined {
  const meaningOf = vocabulary(spellings);
  const options = Object.keys(spellings).map((value) => ({ value, label: value }));
  return (reading, cell) => {
    if (!cell?.text) return undefined;
    const { text } = cell;
    return (
      meaningOf(text) ??
      meaningOf(
        reading.ask(cell, { kind, subject: keyOf(text) || text, options, suggestion }) ?? '',
      )
    );
  };
}

export const readRole = wordReader('role', ROLE_SPELLINGS, 'employee');
const readYesOrNo = wordReader('active', ACTIVE_SPELLINGS);

export function readActive(reading: Reading, cell: Cell | undefined): boolean | undefined {
  const word = readYesOrNo(reading, cell);
  return word && word === 'yes';
}

export const readLanguage = vocabulary<Language>({
  en: 'en, en-GB, en-US, English, anglais',
  fr: 'fr, fr-FR, fr-CA, French, français',
});

/** What a rota writes in place of a person, or of a shift. */
export const readRotaWord = vocabulary({
  openShift: 'open shift, open, unassigned, vacant, TBC, TBD, à pourvoir, non affecté',
  dayOff:
    'off, day off, rest, rest day, RDO, holiday, hol, leave, annual leave, A/L, PTO, vacation, ' +
    'sick, absent, unavailable, closed, repos, congé, congés, CP, RTT, maladie, férié, fermé, 0',
});
