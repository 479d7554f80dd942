import { linkRoutes } from '../routes/links';
import type { Feature } from './feature';

export const links: Feature = { routes: linkRoutes };
