import type { PhotoSize } from '@nightlife/contract/enums';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mediaUrl } from '../../services/media-url';
import { getAccessToken } from '../../services/session';
import { colors } from '../../theme/colors';

interface PhotoProps extends Omit<ImageProps, 'source' | 'placeholder' | 'alt'> {
  photoKey?: string | null;
  /** A file on this device, shown in place of a stored photo. */
  uri?: string;
  size?: PhotoSize;
  blurhash?: string | null;
  /** What the photo shows. Leave it out where the photo is decoration. */
  label?: string;
  /** Sends the viewer's token: for chat photos, fresh uploads and hidden content. */
  restricted?: boolean;
}

function useAccessToken(wanted: boolean): string | null {
  const [token, setToken] = useState<string | null>(null);
  useEffect(() => {
    // Without a token the placeholder stays, which is all that can be shown offline.
    if (wanted) getAccessToken().then(setToken, () => undefined);
  }, [wanted]);
  return token;
}

export function Photo({
  photoKey,
  uri,
  size = 'feed',
  blurhash,
  label = '',
  restricted = false,
  style,
  ...props
}: PhotoProps): ReactElement {
  const token = useAccessToken(restricted && !uri);
  const source = useMemo(() => {
    if (uri) return { uri };
    if (!photoKey || (restricted && !token)) return null;
    return {
      uri: mediaUrl(photoKey, size),
      headers: restricted ? { Authorization: `Bearer ${token}` } : undefined,
    };
  }, [uri, photoKey, size, restricted, token]);

  return (
    <Image
      source={source}
      placeholder={blurhash ? { blurhash } : null}
      placeholderContentFit="cover"
      recyclingKey={uri ?? photoKey}
      cachePolicy={restricted ? 'memory' : 'disk'}
      transition={150}
      accessibilityLabel={label}
      {...props}
      style={[styles.photo, style]}
    />
  );
}

const styles = StyleSheet.create({ photo: { backgroundColor: colors.panel } });
