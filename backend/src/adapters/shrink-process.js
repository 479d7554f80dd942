// Shrinks one image for its parent and exits. Null stands for a damaged file.
import { shrinkImage } from './shrink-image.js';

process.once('message', async (/** @type {Parameters<typeof shrinkImage>} */ request) => {
  const pixels = await shrinkImage(...request).catch(() => null);
  process.send?.(pixels, () => process.exit());
});
