import { join } from 'node:path';
import { readIfPresent, writeDurably } from '../../adapters/storage/file-storage';
import type { Config } from '../../config';
import { randomToken } from './ids';

const secretPath = (config: Config): string => join(config.DATA_DIR, 'secret');

export function keepSecret(config: Config, secret: Buffer): Promise<void> {
  return writeDurably(secretPath(config), secret);
}

/** JWT_SECRET, or else one that is made on the first start and kept in the data folder. */
export async function loadSecret(config: Config): Promise<Buffer> {
  if (config.JWT_SECRET) return Buffer.from(config.JWT_SECRET);
  const kept = await readIfPresent(secretPath(config));
  if (kept) return kept;
  const secret = Buffer.from(randomToken(32));
  await keepSecret(config, secret);
  return secret;
}
