import { billingRoutes } from '@timesheet/core/api/billing';
import { statementRoutes } from '@timesheet/core/api/statements';
import { NO_SURCHARGES } from '@timesheet/core/billing/surcharges';
import { ADMIN, OFFICE, PAYROLL, type Cases } from '../case';
import { FORTNIGHT } from '../world';

const WITH_CLIENTS = [...OFFICE, 'client' as const];

const cases: Cases = async ({ firm, api, addEntry, client, site, mission, employee }) => {
  const clientId = client.id;
  const ofClient = { params: { id: clientId } };
  const issue = { body: { ...FORTNIGHT, clients: [{ clientId }] } };
  await firm.validate(await addEntry('12'));
  const [statement] = (await api(statementRoutes.issue, issue)).items;
  await firm.validate(await addEntry('13'));
  await api(billingRoutes.setSpecialRate, {
    ...ofClient,
    body: { subject: 'mission', subjectId: mission.id, amount: '50' },
  });
  const [rate] = (await api(billingRoutes.specialRates, ofClient)).items;

  const ofStatement = { params: { id: statement.id } };
  const xero = {
    firstNumber: 1,
    lastNumber: 1,
    accountCode: '200',
    taxType: 'None',
    dueDays: 30,
    dateOrder: 'dmy',
  };
  return {
    'GET /approvals/week': {
      roles: WITH_CLIENTS,
      input: { query: { date: FORTNIGHT.from, siteId: site.id, clientId } },
    },
    'GET /approvals/waiting': { roles: WITH_CLIENTS },
    'GET /approvals/by-client': { roles: OFFICE },
    'POST /clients/:id/remind': { roles: OFFICE, input: ofClient },

    'GET /statement-drafts': { roles: PAYROLL, input: { query: FORTNIGHT } },
    'GET /statement-drafts/skipped-dates': {
      roles: PAYROLL,
      input: { query: { ...FORTNIGHT, clientId } },
    },
    'GET /clients/:id/statement-draft': {
      roles: PAYROLL,
      input: { ...ofClient, query: FORTNIGHT },
    },
    'POST /statements': { roles: PAYROLL, input: issue },
    'GET /statements': { roles: WITH_CLIENTS, input: { query: { clientId } } },
    'GET /statements/:id': { roles: WITH_CLIENTS, input: ofStatement },
    'GET /statements/:id/statement.pdf': { roles: WITH_CLIENTS, input: ofStatement },
    'GET /statements/:id/statement.csv': { roles: WITH_CLIENTS, input: ofStatement },
    'GET /statements/xero.csv': { roles: PAYROLL, input: { query: xero } },
    'POST /statements/:id/void': {
      roles: PAYROLL,
      input: { ...ofStatement, body: { reason: 'Wrong' } },
    },

    'GET /clients/:id/billing-terms': { roles: OFFICE, input: ofClient },
    'PUT /clients/:id/billing-terms': {
      roles: ADMIN,
      input: { ...ofClient, body: { ...NO_SURCHARGES, orderReference: '' } },
    },
    'GET /clients/:id/special-rates': { roles: OFFICE, input: ofClient },
    'POST /clients/:id/special-rates': {
      roles: ADMIN,
      input: { ...ofClient, body: { subject: 'person', subjectId: employee.id, amount: '55' } },
    },
    'DELETE /special-rates/:id': { roles: ADMIN, input: { params: { id: rate.id } } },
    'GET /margin': { roles: OFFICE, input: { query: { ...FORTNIGHT, by: 'client', clientId } } },
  };
};

export default cases;
