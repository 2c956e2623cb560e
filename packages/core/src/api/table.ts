import { clientRoutes } from './clients';
import { decisionRoutes } from './decisions';
import { entryRoutes } from './entries';
import { rateRoutes } from './rates';
import type { Route } from './route';
import { segmentRoutes } from './segments';
import { siteRoutes } from './sites';
import { systemRoutes } from './system';

/** Every route. The app imports each feature's own file instead, to keep its first load small. */
// prettier-ignore
export const ROUTES: Route[] = [
  clientRoutes,
  decisionRoutes,
  entryRoutes,
  rateRoutes,
  segmentRoutes,
  siteRoutes,
  systemRoutes,
].flatMap((routes) => Object.values<Route>(routes));
