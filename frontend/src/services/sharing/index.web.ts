import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

function wasClosed(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'AbortError';
}

async function fetchJpeg(url: string, fileName: string): Promise<File> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The photo could not be fetched (${response.status}).`);
  return new File([await response.blob()], fileName, { type: 'image/jpeg' });
}

export async function savePhoto(url: string, fileName: string): Promise<'saved' | 'denied'> {
  download(await fetchJpeg(url, fileName));
  return 'saved';
}

/** Browsers that have no share sheet download the picture. */
export async function shareView(view: View, title: string): Promise<void> {
  const base64 = await captureRef(view, { format: 'jpg', quality: 0.92, result: 'base64' });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const file = new File([bytes], 'nightlife.jpg', { type: 'image/jpeg' });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file], title }).catch((error: unknown) => {
    if (!wasClosed(error)) download(file);
  });
}

export async function offerLink(url: string, title: string): Promise<boolean> {
  if (!navigator.canShare?.({ url })) return false;
  return navigator.share({ url, title }).then(() => true, wasClosed);
}
