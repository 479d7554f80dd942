// Redraws the app's icons from mark.svg: `node frontend/assets/draw-icons.mjs`.
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const PAGE = '#0A0A0F';
const mark = readFileSync(join(import.meta.dirname, 'mark.svg'), 'utf8');
const silhouette = mark
  .replace(/<use[^>]*filter[^>]*>/, '')
  .replace(/fill="[^"]+"/g, 'fill="#fff"');
// Android crops an adaptive icon to a circle of about 60% of its width.
const inset = (svg) => svg.replace('0 0 1024 1024', '-170 -170 1364 1364');
const cropped = (svg) => svg.replace('0 0 1024 1024', '172 172 680 680');

const draw = (svg, size) => sharp(Buffer.from(svg)).resize(size, size);

const icons = {
  icon: draw(mark, 1024).flatten({ background: PAGE }),
  favicon: draw(cropped(mark), 48).flatten({ background: PAGE }),
  'adaptive-icon': draw(inset(mark), 512),
  'monochrome-icon': draw(inset(silhouette), 512),
  'notification-icon': draw(cropped(silhouette), 96),
  splash: draw(inset(mark), 768),
};

for (const [name, image] of Object.entries(icons)) {
  await image.png({ compressionLevel: 9 }).toFile(join(import.meta.dirname, `${name}.png`));
}
