import { PHOTO_MAX_SIDE_PX } from '@nightlife/contract/limits';

interface Size {
  width: number;
  height: number;
}

/** A photo within the upload limits. The URI is a cache file on a phone and a blob on the web. */
export interface Photo extends Size {
  uri: string;
}

/** A decoded image, already upright and within the size limit. */
export interface OpenImage {
  save(quality: number): Promise<{ photo: Photo; bytes: number }>;
  release(): void;
}

/** Shrinks a size to the upload limit, and never enlarges it. */
export function fitToLimit({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_MAX_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
