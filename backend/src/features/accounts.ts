import { accountRoutes } from '../routes/account';
import { serverInfoRoutes } from '../routes/server-info';
import { socialSignInRoutes } from '../routes/social-sign-in';
import { maintainDatabase, removeExpiredRows } from '../services/jobs/housekeeping';
import type { Feature } from './feature';

export const accounts: Feature = {
  routes: [...serverInfoRoutes, ...accountRoutes, ...socialSignInRoutes],
  jobs: [removeExpiredRows, maintainDatabase],
};
