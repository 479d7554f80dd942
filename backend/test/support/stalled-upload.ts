import { request, type IncomingMessage } from 'node:http';

/** Announces 19 MB and a little, sends `bytes`, and then falls silent. */
export function startStalledUpload(serverUrl: string, token: string, bytes: Buffer) {
  const outgoing = request(`${serverUrl}/api/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': 19_001_000,
    },
  });
  outgoing.on('error', () => {});
  outgoing.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  return {
    sent: new Promise((resolve) => outgoing.write(bytes, resolve)),
    reply: new Promise<IncomingMessage>((resolve) => outgoing.once('response', resolve)),
    hangUp: () => void outgoing.destroy(),
  };
}
