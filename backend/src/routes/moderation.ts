import { cancelHeldParty, unban } from '../services/moderation/bans';
import { fileReport } from '../services/moderation/file-report';
import { listHiddenItems, restoreItem } from '../services/moderation/hidden-items';
import { listBans } from '../services/moderation/list-bans';
import { listReportedItems } from '../services/moderation/report-queue';
import { resolveReport } from '../services/moderation/resolve-report';
import { route } from './route';

export const moderationRoutes = [
  route('POST /reports', ({ context, viewer, body }) => fileReport(context, viewer, body)),
  route('GET /reports', ({ context, viewer, query }) =>
    listReportedItems(context, viewer, query.cursor),
  ),
  route('POST /reports/:id/resolution', ({ context, viewer, params, body }) =>
    resolveReport(context, viewer, params.id, body.action),
  ),
  route('GET /hidden-items', ({ context, query }) => listHiddenItems(context, query.cursor)),
  route('DELETE /hidden-items/:id', ({ context, viewer, params }) =>
    restoreItem(context, viewer, params.id),
  ),
  route('GET /bans', ({ context, query }) => listBans(context, query.cursor)),
  route('DELETE /bans/:userId', ({ context, viewer, params }) =>
    unban(context, viewer, params.userId),
  ),
  route('POST /held-parties/:id/cancel', ({ context, viewer, params }) =>
    cancelHeldParty(context, viewer, params.id),
  ),
];
