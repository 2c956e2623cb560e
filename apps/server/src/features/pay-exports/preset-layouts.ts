import type { PresetName, PresetSettings } from '@timesheet/core/api/pay-exports';
import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import type { PayCategory, PayMinutes } from '@timesheet/core/labour/categories';
import { decimalHours } from '@timesheet/core/money/amounts';
import { splitName } from '@timesheet/core/payroll/split-name';
import { monthOf, type LocalDate } from '@timesheet/core/time/dates';
import { CSV_TYPE, csvHeader, csvLines, csvRows, type CsvColumn } from '../../files/csv';
import type { Download } from '../../http/download';
import { fileName } from './start-export';

export interface CodedPerson {
  name: string;
  payrollNumber: string;
  minutes: PayMinutes;
  /** Decimal hours by the company's pay code. */
  coded: [code: string, hours: string][];
}

type Layout = (
  people: CodedPerson[],
  period: PayPeriod,
  identifiers: PresetSettings['identifiers'],
) => Download;

const dayFirst = (date: LocalDate, separator: string): string =>
  date.split('-').reverse().join(separator);
const hoursIn = ({ minutes }: CodedPerson, category: PayCategory): string =>
  decimalHours(minutes[category] ?? 0);

const silae: Layout = (people, period) => {
  const dates = [dayFirst(period.start, '/'), dayFirst(period.end, '/')];
  const rows = people.flatMap(({ payrollNumber, coded }) =>
    coded.map((hours) => [payrollNumber, ...hours, ...dates]),
  );
  const body = csvLines([['Matricule', 'Code', 'Valeur', 'Date debut', 'Date fin'], ...rows], ';');
  return { name: fileName(period, 'silae', 'csv'), type: CSV_TYPE, body };
};

const LODAS_HOURS_KEY = 1;

/** Every field has been checked to be digits, so the text is also valid Windows-1252. */
const datevLodas: Layout = (people, period, { adviserNumber = '', clientNumber = '' }) => {
  const month = dayFirst(monthOf(period.end).from, '.');
  const lines = [
    '[Allgemein]',
    'Ziel=LODAS',
    'Version_SST=1.0',
    `BeraterNr=${adviserNumber}`,
    `MandantenNr=${clientNumber}`,
    'Datumsformat=TT.MM.JJJJ',
    'Feldtrennzeichen=;',
    'Zahlenkomma=,',
    '',
    '[Satzbeschreibung]',
    '1;u_lod_bwd_buchung_standard;abrechnung_zeitraum#bwd;pnr#bwd;la_eigene#bwd;bs_nr#bwd;bs_wert_butab#bwd;kostenstelle#bwd;',
    '',
    '[Bewegungsdaten]',
    ...people.flatMap(({ payrollNumber, coded }) =>
      coded.map(
        ([code, hours]) =>
          `1;${month};${payrollNumber};${code};${LODAS_HOURS_KEY};${hours.replace('.', ',')};;`,
      ),
    ),
  ];
  return {
    name: fileName(period, 'lodas', 'txt'),
    type: 'text/plain; charset=windows-1252',
    body: `${lines.join('\r\n')}\r\n`,
  };
};

/** A row holds one coded kind of hours, so a person with more has further rows. */
const adpWorkforceNow: Layout = (people, period, { companyCode = '' }) => {
  const company = companyCode.toUpperCase();
  const batch = `${period.end.replaceAll('-', '').slice(2)}01`;
  const rows = people.flatMap((person) => {
    const key = [company, batch, person.payrollNumber.padStart(6, '0')];
    const [first = ['', ''], ...more] = person.coded;
    return [
      [...key, hoursIn(person, 'regular'), hoursIn(person, 'ot150'), ...first],
      ...more.map((hours) => [...key, '', '', ...hours]),
    ];
  });
  const header = [
    'Co Code',
    'Batch ID',
    'File #',
    'Reg Hours',
    'O/T Hours',
    'Hours 3 Code',
    'Hours 3 Amount',
  ];
  return {
    name: `PR${company.padEnd(3, '_')}EPI.csv`,
    type: CSV_TYPE,
    body: csvLines([header, ...rows]),
  };
};

/** Zeros are written, since a blank would leave Gusto's earlier figure in place. */
const gusto: Layout = (people, period) => {
  const hours = (title: string, category: PayCategory): CsvColumn<CodedPerson> => ({
    title,
    figure: (person) => hoursIn(person, category),
  });
  const columns: CsvColumn<CodedPerson>[] = [
    { title: 'last_name', text: ({ name }) => splitName(name).lastName },
    { title: 'first_name', text: ({ name }) => splitName(name).firstName },
    { title: 'title', text: () => '' },
    { title: 'gusto_employee_id', text: ({ payrollNumber }) => payrollNumber },
    hours('regular_hours', 'regular'),
    hours('overtime_hours', 'ot150'),
    hours('double_overtime_hours', 'ot200'),
    ...(people.some(({ minutes }) => minutes.mealPremium)
      ? [hours('missed_break_hours', 'mealPremium')]
      : []),
  ];
  return {
    name: fileName(period, 'gusto', 'csv'),
    type: CSV_TYPE,
    body: csvHeader(columns) + csvRows(columns, people),
  };
};

export const PRESET_LAYOUTS: Record<PresetName, Layout> = {
  silae,
  'datev-lodas': datevLodas,
  'adp-workforce-now': adpWorkforceNow,
  gusto,
};
