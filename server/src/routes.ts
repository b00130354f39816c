import { accountRoutes } from './modules/accounts/routes';
import { companyRoutes } from './modules/companies/routes';
import { documentRoutes } from './modules/documents/routes';
import { fileRoutes } from './modules/files/routes';
import { fleetRoutes } from './modules/fleet/routes';
import { healthRoutes } from './modules/health/routes';
import { notificationRoutes } from './modules/notifications/routes';
import { profileRoutes } from './modules/profiles/routes';
import { readingRoutes } from './modules/reading/routes';
import type { Route } from './platform/http/route';

export const ROUTES: Route[] = [
  ...healthRoutes,
  ...documentRoutes,
  ...fileRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...notificationRoutes,
  ...companyRoutes,
  ...fleetRoutes,
  ...readingRoutes,
];
