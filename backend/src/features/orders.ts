import { serveStandInPage, standInRoutes } from '../dev/payments/stand-in-routes';
import { orderRoutes, serveReturnPage } from '../routes/orders';
import { expireHoldJob, lookUpPaymentJob } from '../services/orders/holds';
import { guestListChanges } from '../services/orders/order-events';
import { refundJob } from '../services/orders/refunds';
import type { Feature } from './feature';

export const orders: Feature = {
  routes: [...orderRoutes, ...standInRoutes],
  jobs: [lookUpPaymentJob, expireHoldJob, refundJob],
  start: guestListChanges.start,
  extendApi(api, context) {
    serveReturnPage(api);
    if (context.config.isDev) serveStandInPage(api, context);
  },
};
