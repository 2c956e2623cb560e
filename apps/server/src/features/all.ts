import type { Feature } from '../http/feature';
import { absences } from './absences/routes';
import { accounts } from './accounts/routes';
import { approvals } from './approvals/routes';
import { billing } from './billing/routes';
import { board } from './board/routes';
import { calendar } from './calendar/routes';
import { activity } from './activity/routes';
import { clients } from './clients/routes';
import { clock } from './clock/routes';
import { company } from './company/routes';
import { dashboard } from './dashboard/routes';
import { entries } from './entries/routes';
import { imports } from './imports/routes';
import { missions } from './missions/routes';
import { notices } from './notices/routes';
import { kiosks } from './kiosks/routes';
import { labour } from './labour/routes';
import { messages } from './messages/routes';
import { people } from './people/routes';
import { payExports } from './pay-exports/routes';
import { payroll } from './payroll/routes';
import { privacy } from './privacy/routes';
import { rates } from './rates/routes';
import { security } from './security/routes';
import { segments } from './segments/routes';
import { shifts } from './shifts/routes';
import { sites } from './sites/routes';
import { skills } from './skills/routes';
import { staffing } from './staffing/routes';
import { system } from './system/routes';
import { weekSheet } from './week-sheet/routes';
import { timesheets } from './timesheets/routes';

export const FEATURES: Feature[] = [
  absences,
  accounts,
  activity,
  approvals,
  billing,
  board,
  calendar,
  clients,
  clock,
  company,
  dashboard,
  entries,
  imports,
  kiosks,
  labour,
  messages,
  missions,
  notices,
  payExports,
  payroll,
  people,
  privacy,
  rates,
  security,
  segments,
  shifts,
  sites,
  skills,
  staffing,
  system,
  timesheets,
  weekSheet,
];
