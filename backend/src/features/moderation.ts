import { moderationRoutes } from '../routes/moderation';
import type { Feature } from './feature';

export const moderation: Feature = { routes: moderationRoutes };
