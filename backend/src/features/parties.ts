import { partyRoutes } from '../routes/parties';
import type { Feature } from './feature';

export const parties: Feature = { routes: partyRoutes };
