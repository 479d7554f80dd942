import type { FastifyError, FastifyRequest } from 'fastify';
import { invalid } from '../errors';
import { withdrawUpload } from '../services/media/photos';
import { readPhoto } from '../services/photo-access/read-photo';
import { uploadPhoto } from '../services/media/upload-photo';
import { RawBody, route } from './route';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    const bytes = await part?.toBuffer();
    if (bytes && part?.fieldname === 'file') return bytes;
  } catch (error) {
    // Whatever else goes wrong while parsing is a fault in the form that was sent.
    if ((error as FastifyError).statusCode === 413) throw error;
  }
  throw invalid('Send the photo as the multipart field "file".');
}

export const mediaRoutes = [
  route('POST /media', ({ context, viewer, request }) =>
    uploadPhoto(context, viewer, () => readUpload(request)),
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
