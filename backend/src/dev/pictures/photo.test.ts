import sharp from 'sharp';
import { expect, it } from 'vitest';
import { renderAvatar, renderFlyer } from './artwork';
import { renderPhoto, type PhotoOptions } from './photo';

const club: PhotoOptions = {
  seed: 'one',
  room: 'club',
  palette: 'magenta',
  occupancy: 'busy',
  vibe: 'lively',
};

it('draws the same picture for a seed, and another for other tags', async () => {
  const first = await renderPhoto(club);
  expect(first.equals(await renderPhoto(club))).toBe(true);
  expect(first.equals(await renderPhoto({ ...club, occupancy: 'empty' }))).toBe(false);
});

it.each([
  ['a disco', () => renderPhoto({ ...club, room: 'disco', occupancy: 'packed', vibe: 'wild' })],
  ['a bar', () => renderPhoto({ ...club, room: 'bar', occupancy: 'quiet', vibe: 'chill' })],
  ['a rooftop', () => renderPhoto({ ...club, room: 'rooftop', occupancy: 'empty', vibe: 'lame' })],
  ['a flyer', () => renderFlyer('Deep <Water> & 2', 'ice')],
  ['an avatar', () => renderAvatar('one')],
])('draws %s that is not blank', async (_, render) => {
  expect((await sharp(await render()).stats()).entropy).toBeGreaterThan(5);
});
