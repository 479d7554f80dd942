import { writeFile } from 'node:fs/promises';
import type { FastifyRequest } from 'fastify';
import { invalid, tooLarge } from '../errors';
import { MAX_UPLOAD_BYTES } from '../middleware/body';
import { withdrawUpload } from '../services/media/photos';
import { readPhoto } from '../services/photo-access/read-photo';
import { uploadPhoto, type Upload } from '../services/media/upload-photo';
import { RawBody, route } from './route';

/** Room for a form's boundaries and labels. */
const FORM_BYTES = 10_000;
const TOO_LARGE = `A photo can be at most ${MAX_UPLOAD_BYTES / 1e6} MB.`;

async function saveUpload(request: FastifyRequest, path: string): Promise<void> {
  const part = await request.file().catch(() => null);
  const isSaved =
    part?.fieldname === 'file' &&
    (await writeFile(path, part.file, { mode: 0o600 }).then(
      () => true,
      (error: Error) => {
        // Whatever the disk did not cause is a fault in the form that was sent.
        if ('syscall' in error && error.syscall !== 'read') throw error;
        return false;
      },
    ));
  if (part?.file.truncated) throw tooLarge(TOO_LARGE);
  if (!isSaved) throw invalid('Send the photo as the multipart field "file".');
}

function uploadIn(request: FastifyRequest): Upload {
  const bytes = Number(request.headers['content-length'] ?? MAX_UPLOAD_BYTES);
  if (bytes > MAX_UPLOAD_BYTES + FORM_BYTES) throw tooLarge(TOO_LARGE);
  // A sender reads our refusal only once it has got rid of the rest of its form.
  const discardRest = (): void => void request.raw.unpipe().resume();
  return { bytes, saveAs: (path) => saveUpload(request, path).finally(discardRest) };
}

export const mediaRoutes = [
  route('POST /media', ({ context, viewer, request }) =>
    uploadPhoto(context, viewer, uploadIn(request)),
  ),
  route('DELETE /media/:key', ({ context, viewer, params }) =>
    withdrawUpload(context, viewer.id, params.key),
  ),
  route('GET /media/:key', async ({ context, viewer, params, query, reply }) => {
    const { bytes, isPublic } = await readPhoto(context, viewer, params.key, query.size);
    reply.header('cache-control', isPublic ? 'public, max-age=3600' : 'private, no-store');
    return new RawBody(bytes, 'image/jpeg');
  }),
];
