// Renders one photo for its parent, and exits.
import { ApiError } from '../errors';
import type { ImageSource } from './check-image';
import { renderHeavyPhoto } from './images';
import type { RenderReply } from './render-apart';

function toRefusal(error: unknown): RenderReply {
  if (!(error instanceof ApiError)) throw error;
  return { refusal: [error.status, error.code, error.message] };
}

process.once('message', async (source: ImageSource) => {
  process.send?.(await renderHeavyPhoto(source).catch(toRefusal), () => process.exit());
});
