import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import { ADMIN, OFFICE, PAYROLL, STAFF, type Cases } from '../case';
import { FORTNIGHT } from '../world';

const cases: Cases = async ({ firm, api, addEntry, employee }) => {
  const addPeriod = (start: string, end: string) =>
    api(payPeriodRoutes.create, { body: { start, end } });
  await firm.validate(await addEntry('04'));
  const unpaid = await addEntry('05');
  const locked = { id: (await addPeriod('2027-01-04', '2027-01-10')).id };
  await api(payPeriodRoutes.lock, { params: locked, body: {} });
  const open = { id: (await addPeriod('2027-01-11', '2027-01-17')).id };
  const userId = employee.id;
  const correction = {
    userId,
    date: '2027-01-04',
    category: 'regular',
    minutes: 30,
    reason: 'Stayed on',
  } as const;
  const { id: correctionId } = await api(payPeriodRoutes.addCorrection, {
    params: open,
    body: correction,
  });

  const forPayroll = (params?: object, body?: object) => ({
    roles: PAYROLL,
    input: { params, body },
  });
  const france = { name: 'france' };
  const ownDates = { roles: STAFF, input: { params: { userId }, query: FORTNIGHT } };

  return {
    'GET /pay-periods': forPayroll(),
    'POST /pay-periods': forPayroll(undefined, { start: '2027-01-18', end: '2027-01-24' }),
    'GET /pay-periods/:id': forPayroll(open),
    'DELETE /pay-periods/:id': forPayroll({ id: (await addPeriod('2027-02-01', '2027-02-07')).id }),
    'POST /pay-periods/:id/lock': forPayroll(open, {}),
    'GET /pay-periods/:id/lock-progress': forPayroll(open),
    'POST /pay-periods/:id/unlock': forPayroll(locked),
    'POST /pay-periods/:id/carry': forPayroll(locked, { entryId: unpaid.id }),
    'GET /pay-periods/:id/checks': forPayroll(open),
    'GET /pay-periods/:id/checks/:check': forPayroll({ ...open, check: 'submitted' }),
    'GET /pay-periods/:id/totals': forPayroll(open),
    'GET /pay-periods/:id/people': forPayroll(open),
    'GET /pay-periods/:id/people/:userId': forPayroll({ ...open, userId }),
    'POST /pay-periods/:id/corrections': forPayroll(open, correction),
    'DELETE /pay-periods/:id/corrections/:correctionId': forPayroll({ ...open, correctionId }),

    'GET /pay-periods/:id/export.csv': forPayroll(locked),
    'GET /pay-periods/:id/export.xlsx': forPayroll(locked),
    'GET /pay-periods/:id/payroll-file/:preset': forPayroll({ ...locked, preset: 'gusto' }),
    'GET /payroll-software/:preset': forPayroll({ preset: 'silae' }),
    'PUT /payroll-software/:preset': forPayroll(
      { preset: 'silae' },
      { codes: {}, identifiers: {} },
    ),
    'PUT /users/:id/payroll-number': forPayroll({ id: userId }, { payrollNumber: '17' }),

    'GET /dashboard/premiums': { roles: OFFICE, input: { query: FORTNIGHT } },
    'GET /timesheets': { roles: STAFF },
    'GET /timesheets/:userId': ownDates,
    'GET /timesheets/:userId/timesheet.pdf': ownDates,
    'GET /pay-periods/:id/people/:userId/timesheet.pdf': {
      roles: STAFF,
      input: { params: { ...locked, userId } },
      // It holds the person's hours at every site.
      refusals: { manager: 'not_found' },
    },

    'GET /rule-sets/:name': { roles: OFFICE, input: { params: france } },
    'PUT /rule-sets/:name': {
      roles: ADMIN,
      input: { params: france, body: STATUTORY_RULES.france },
    },
    'DELETE /rule-sets/:name': { roles: ADMIN, input: { params: france } },
    'GET /users/:id/rules': forPayroll({ id: userId }),
    'PUT /users/:id/rules': {
      roles: ADMIN,
      input: { params: { id: userId }, body: { rules: 'uk' } },
    },
    'GET /holiday-regions': { roles: OFFICE },
    'GET /holidays': { roles: OFFICE, input: { query: { region: 'FR', year: '2027' } } },
  };
};
export default cases;
