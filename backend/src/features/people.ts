import { peopleRoutes } from '../routes/people';
import type { Feature } from './feature';

export const people: Feature = { routes: peopleRoutes };
