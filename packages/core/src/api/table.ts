import { absenceRoutes } from './absences';
import { accountRoutes } from './accounts';
import { approvalRoutes } from './approvals';
import { availabilityRoutes } from './availability';
import { billingRoutes } from './billing';
import { boardRoutes } from './board';
import { calendarRoutes } from './calendar';
import { activityRoutes } from './activity';
import { clientRoutes } from './clients';
import { clockRoutes } from './clock';
import { companyRoutes } from './company';
import { dashboardRoutes } from './dashboard';
import { decisionRoutes } from './decisions';
import { entryRoutes } from './entries';
import { exportRoutes, importRoutes } from './imports';
import { missionRoutes } from './missions';
import { noticeRoutes } from './notices';
import { planRoutes } from './plan';
import { kioskRoutes } from './kiosks';
import { messageRoutes } from './messages';
import { peopleRoutes } from './people';
import { securityRoutes } from './security';
import { payExportRoutes } from './pay-exports';
import { payPeriodRoutes } from './pay-periods';
import { privacyRoutes } from './privacy';
import { rateRoutes } from './rates';
import type { Route } from './route';
import { ruleSetRoutes } from './rule-sets';
import { segmentRoutes } from './segments';
import { shiftRoutes } from './shifts';
import { siteRoutes } from './sites';
import { skillRoutes } from './skills';
import { staffingRoutes } from './staffing';
import { statementRoutes } from './statements';
import { systemRoutes } from './system';
import { timesheetRoutes } from './timesheets';
import { taskRoutes } from './tasks';
import { weekSheetRoutes } from './week-sheet';

/** Every route. The app imports each feature's own file instead, to keep its first load small. */
export const ROUTES: Route[] = [
  absenceRoutes,
  accountRoutes,
  activityRoutes,
  approvalRoutes,
  availabilityRoutes,
  billingRoutes,
  boardRoutes,
  calendarRoutes,
  clientRoutes,
  clockRoutes,
  companyRoutes,
  dashboardRoutes,
  decisionRoutes,
  entryRoutes,
  exportRoutes,
  importRoutes,
  kioskRoutes,
  messageRoutes,
  missionRoutes,
  noticeRoutes,
  payExportRoutes,
  payPeriodRoutes,
  peopleRoutes,
  planRoutes,
  privacyRoutes,
  rateRoutes,
  ruleSetRoutes,
  securityRoutes,
  segmentRoutes,
  shiftRoutes,
  siteRoutes,
  skillRoutes,
  staffingRoutes,
  statementRoutes,
  systemRoutes,
  taskRoutes,
  timesheetRoutes,
  weekSheetRoutes,
].flatMap((routes) => Object.values<Route>(routes));
