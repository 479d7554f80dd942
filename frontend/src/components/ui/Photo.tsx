import type { PhotoSize } from '@nightlife/contract/enums';
import { Image, type ImageProps } from 'expo-image';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { photoUrl, usePrivatePhotoSource } from '../../services/api/media';
import { colors } from '../../theme/colors';
import { placeholderOf } from './photo-placeholder';
import { useRetryOnReconnect } from './use-retry-on-reconnect';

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

export const Photo = memo(function Photo({
  photoKey,
  uri,
  size = 'feed',
  blurhash,
  label = '',
  restricted = false,
  style,
  onError,
  ...props
}: PhotoProps): ReactElement {
  const privateSource = usePrivatePhotoSource(restricted && !uri ? photoKey : null, size);
  const source = uri ?? (restricted ? privateSource : photoKey && photoUrl(photoKey, size));
  const placeholder = useMemo(() => (blurhash ? placeholderOf(blurhash) : null), [blurhash]);
  const { attempt, fail } = useRetryOnReconnect();

  return (
    <Image
      key={attempt}
      source={source}
      placeholder={placeholder}
      placeholderContentFit="cover"
      recyclingKey={uri ?? photoKey}
      cachePolicy={restricted ? 'memory' : 'disk'}
      transition={150}
      accessibilityLabel={label}
      {...props}
      onError={(event) => {
        fail();
        onError?.(event);
      }}
      style={[styles.photo, style]}
    />
  );
});

const styles = StyleSheet.create({ photo: { backgroundColor: colors.panel } });
