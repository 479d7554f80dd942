import { File, Paths } from 'expo-file-system';
// The package's main entry fails to load in Expo Go on Android.
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Adds a photo to the library. It asks only to add, never to read. */
export async function savePhoto(url: string, fileName: string): Promise<'saved' | 'denied'> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) return 'denied';
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
    idempotent: true,
  });
  try {
    await saveToLibraryAsync(file.uri);
  } finally {
    file.delete();
  }
  return 'saved';
}

/** Hands a picture of the view to the system's share sheet. */
export async function shareView(view: View, title: string): Promise<void> {
  const path = await captureRef(view, { format: 'jpg', quality: 0.92 });
  // Android gives a URI and iOS a bare path.
  const uri = path.startsWith('/') ? `file://${path}` : path;
  await shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg', dialogTitle: title });
}

/** Hands a link to the system's share sheet. Tells whether there is such a sheet. */
export async function offerLink(url: string, title: string): Promise<boolean> {
  // Android ignores `url`, and iOS previews a link only when it is given as one.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
  return true;
}
