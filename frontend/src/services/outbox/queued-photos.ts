import { Directory, File, Paths } from 'expo-file-system';

// Under documents, since the system empties the cache folder whenever it likes. The path is worked
// out on each use, because iOS moves the app's container when the app is updated.
function folder(): Directory {
  return new Directory(Paths.document, 'outbox');
}

function fileOf(itemId: string): File {
  return new File(folder(), `${itemId}.jpg`);
}

export async function keepQueuedPhoto(itemId: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  // A copy that ran out of room leaves part of a file behind.
  await dropQueuedPhoto(itemId);
  await new File(uri).copy(fileOf(itemId));
}

/** An address to show or upload the photo from, or null when it is gone. */
export async function queuedPhotoUri(itemId: string): Promise<string | null> {
  const file = fileOf(itemId);
  return file.exists ? file.uri : null;
}

export async function dropQueuedPhoto(itemId: string): Promise<void> {
  const file = fileOf(itemId);
  if (file.exists) file.delete();
}
