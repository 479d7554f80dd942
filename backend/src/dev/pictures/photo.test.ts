import sharp from 'sharp';
import { expect, it } from 'vitest';
import { drawAvatar, drawFlyer } from './artwork';
import { drawPhoto, type PhotoOptions } from './photo';

const club: PhotoOptions = {
  seed: 'one',
  room: 'club',
  palette: 'magenta',
  occupancy: 'busy',
  vibe: 'lively',
};

it('draws the same picture for a seed, and another for other tags', async () => {
  const first = await drawPhoto(club);
  expect(first.equals(await drawPhoto(club))).toBe(true);
  expect(first.equals(await drawPhoto({ ...club, occupancy: 'empty' }))).toBe(false);
});

it.each([
  ['a disco', () => drawPhoto({ ...club, room: 'disco', occupancy: 'packed', vibe: 'wild' })],
  ['a bar', () => drawPhoto({ ...club, room: 'bar', occupancy: 'quiet', vibe: 'chill' })],
  ['a rooftop', () => drawPhoto({ ...club, room: 'rooftop', occupancy: 'empty', vibe: 'lame' })],
  ['a flyer', () => drawFlyer('Deep <Water> & 2', 'ice')],
  ['an avatar', () => drawAvatar('one')],
])('draws %s that is not blank', async (_, render) => {
  expect((await sharp(await render()).stats()).entropy).toBeGreaterThan(5);
});
