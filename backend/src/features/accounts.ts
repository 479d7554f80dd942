import { HOUR_MS } from '@nightlife/contract/limits';
import { accountRoutes } from '../routes/account';
import { serveLegalPages } from '../routes/legal-pages';
import { serverInfoRoutes } from '../routes/server-info';
import { socialSignInRoutes } from '../routes/social-sign-in';
import { storeReplacedSecrets } from '../services/auth/mark-keys';
import { removeExpiredRows } from '../services/jobs/housekeeping';
import { freezeDatabase, vacuumDatabase } from '../services/jobs/vacuum';
import { clearIncomingFiles } from '../services/media/incoming-files';
import { repeat } from '../services/plumbing/repeat';
import type { Feature } from './feature';

export const accounts: Feature = {
  routes: [...serverInfoRoutes, ...accountRoutes, ...socialSignInRoutes],
  jobs: [removeExpiredRows, vacuumDatabase, freezeDatabase],
  extendApi: serveLegalPages,
  async start(context) {
    await storeReplacedSecrets(context);
    await clearIncomingFiles(context);
    return repeat(context, HOUR_MS, () => clearIncomingFiles(context));
  },
};
