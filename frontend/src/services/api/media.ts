import type { Reply } from '@nightlife/contract/endpoints';
import type { PhotoSize } from '@nightlife/contract/enums';
import { useEffect, useMemo, useState } from 'react';
import { useIsOffline } from '../../store/slices/connection';
import { currentAccount } from '../session/account';
import { getAccessToken } from '../session/tokens';
import { apiUrl } from './http';
import { photoForm } from './photo-form';
import { sendAs } from './request';

const UPLOAD_TIMEOUT_MS = 120_000;

export function photoUrl(key: string, size: PhotoSize = 'full'): string {
  return apiUrl(`/media/${key}?size=${size}`);
}

/** Uploads a photo that is already resized, and gives its key. */
export async function uploadPhoto(uri: string, account = currentAccount()): Promise<string> {
  const { key } = await sendAs<Reply<'POST /media'>>(account, {
    method: 'POST',
    url: '/media',
    data: await photoForm(uri),
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return key;
}

interface PrivatePhotoSource {
  uri: string;
  headers: Record<string, string>;
}

/** An expo-image source for a photo that is served only with a token, such as one in a chat. */
export function usePrivatePhotoSource(
  key: string | null | undefined,
  size?: PhotoSize,
): PrivatePhotoSource | null {
  const isOffline = useIsOffline();
  const [token, setToken] = useState<string | null>(null);
  useEffect(() => {
    // With no network to refresh it, the old token still lets a cached photo show.
    const heldToken = (): void => setToken(currentAccount()?.tokens.accessToken ?? null);
    if (key) getAccessToken().then(setToken, heldToken);
  }, [key, isOffline]);

  return useMemo(
    () =>
      key && token
        ? { uri: photoUrl(key, size), headers: { Authorization: `Bearer ${token}` } }
        : null,
    [key, size, token],
  );
}
