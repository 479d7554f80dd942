import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { PHOTO_MAX_BYTES } from '@nightlife/contract/limits';
import { openImage } from './open-image';
import type { Photo } from './photo';

export type { Photo };

/** About what a slow network uploads in a second and a half. */
const LIGHT_BYTES = 150_000;

/** Grain and detail weigh the most and hide compression best. Pure noise fits by the last step. */
const QUALITY_STEPS = [
  { quality: 0.82, maxBytes: LIGHT_BYTES },
  { quality: 0.6, maxBytes: PHOTO_MAX_BYTES },
  { quality: 0.45, maxBytes: PHOTO_MAX_BYTES },
  { quality: 0.25, maxBytes: PHOTO_MAX_BYTES },
];

/** Turns any image that the device can read, HEIC included, into an upright one fit to upload. */
export async function preparePhoto(uri: string): Promise<Photo> {
  const image = await openImage(uri).catch((cause: unknown) => {
    throw new Error(t('camera.photo.unreadable'), { cause });
  });
  try {
    for (const { quality, maxBytes } of QUALITY_STEPS) {
      const { photo, bytes } = await image.save(quality);
      if (bytes <= maxBytes) return photo;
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
