import type { ImageSource } from 'expo-image';

export function placeholderOf(blurhash: string): ImageSource | null {
  return { blurhash };
}
