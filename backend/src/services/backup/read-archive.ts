import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { extract } from 'tar-stream';
import { errorCode, OperatorError } from '../../errors';
import { checksumOf, MANIFEST, manifestSchema, type Manifest } from './archive';

/** Only a photo can be damaged: damage to anything else ends the reading. */
export type Entries = AsyncGenerator<
  { name: string; content: Buffer; isDamaged: boolean },
  undefined
>;

/** Longer than the run that a full-size photo of one flat colour compresses to. */
const ZEROED = Buffer.alloc(16_384);

export function notComplete(lastSoundEntry?: string): OperatorError {
  const where = lastSoundEntry ? `: it is damaged or cut off after ${lastSoundEntry}` : '';
  return new OperatorError(`The file is not a complete backup${where}. Nothing was restored.`);
}

export function parseManifest(content: Buffer): Manifest {
  return manifestSchema.parse(JSON.parse(String(content)));
}

/** All that can be checked of a photo in a backup that has no checksums. */
function looksLikeJpeg(bytes: Buffer): boolean {
  const ends = bytes.toString('hex', 0, 2) + bytes.subarray(-2).toString('hex');
  return ends === 'ffd8ffd9' && !bytes.includes(ZEROED);
}

/** The first entry is the manifest. */
export async function* readEntries(file: string): Entries {
  const archive = extract();
  // A failure on either side surfaces in the loop below.
  pipeline(createReadStream(file), archive, () => {});
  let manifest: Manifest | undefined;
  let last: string | undefined;
  try {
    for await (const entry of archive) {
      const { name, pax } = entry.header as { name: string; pax?: { comment?: string } };
      const content = await buffer(entry);
      if (!manifest && name !== MANIFEST) throw notComplete();
      manifest ??= parseManifest(content);
      const isPhoto = name.startsWith('photos/');
      const isDamaged = manifest.hasChecksums
        ? pax?.comment !== checksumOf(name, content)
        : isPhoto && !looksLikeJpeg(content);
      if (isDamaged && !isPhoto) throw notComplete();
      yield {
        name,
        isDamaged,
        content: name.startsWith('tables/') ? gunzipSync(content) : content,
      };
      if (!isDamaged) last = name;
    }
  } catch (error) {
    throw errorCode(error)?.startsWith('E') ? error : notComplete(last);
  }
}
