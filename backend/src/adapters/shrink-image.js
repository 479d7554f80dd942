// Plain JavaScript, because shrink-process.js loads it with no compiler in between.
import sharp from 'sharp';

/**
 * Upright, opaque sRGB pixels, with no side longer than `side`.
 * @param {Buffer | string} source
 * @param {number} side
 */
export function shrinkImage(source, side) {
  return sharp(source, { failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}
