import { notFound } from '../errors';
import { previewLink } from '../services/links/preview-link';
import { route } from './route';

export const linkRoutes = [
  route('GET /links/:kind/:id', async ({ context, params }) => {
    const preview = await previewLink(context, params);
    if (!preview) throw notFound('There is nothing to show for this link.');
    return preview;
  }),
];
