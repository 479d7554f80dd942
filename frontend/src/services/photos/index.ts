import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { PHOTO_MAX_BYTES } from '@nightlife/contract/limits';
import { openImage } from './open-image';
import type { Photo } from './photo';

export type { Photo };

/** A photo of ordinary detail fits at the first. Pure noise fits by the last. */
const JPEG_QUALITIES = [0.82, 0.65, 0.45, 0.25];

/** Turns any image that the device can read, HEIC included, into an upright JPEG fit to upload. */
export async function preparePhoto(uri: string): Promise<Photo> {
  const image = await openImage(uri).catch((cause: unknown) => {
    throw new Error(t('camera.photo.unreadable'), { cause });
  });
  try {
    for (const quality of JPEG_QUALITIES) {
      const { photo, bytes } = await image.saveJpeg(quality);
      if (bytes <= PHOTO_MAX_BYTES) return photo;
    }
    throw new Error(t('camera.photo.tooLarge'));
  } finally {
    image.release();
  }
}

/**
 * Opens the system's photo picker, which needs no permission, and gives null when it is closed.
 * Its errors are ready to show.
 */
export async function pickPhoto(): Promise<Photo | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 }).catch(
    (cause: unknown) => {
      throw new Error(t('camera.photo.unreadable'), { cause });
    },
  );
  const [asset] = assets ?? [];
  if (!asset) return null;
  return preparePhoto(asset.uri).catch((cause: unknown) => {
    const isHeic =
      /hei[cf]$/i.test(asset.mimeType ?? '') || /\.hei[cf]$/i.test(asset.fileName ?? '');
    throw isHeic ? new Error(t('camera.photo.heic'), { cause }) : cause;
  });
}
