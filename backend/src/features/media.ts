import { mediaRoutes } from '../routes/media';
import { removePhotoFiles, sweepUploads } from '../services/media/photos';
import type { Feature } from './feature';

export const media: Feature = { routes: mediaRoutes, jobs: [removePhotoFiles, sweepUploads] };
