import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';

interface QuoteProps {
  title: string;
  text?: string;
  photoKey?: string;
  uri?: string;
  action?: ReactNode;
}

/** What a message refers to or carries: an earlier message, a post, a picked photo. */
export function Quote({ title, text, photoKey, uri, action }: QuoteProps): ReactElement {
  return (
    <View style={styles.quote}>
      {(photoKey || uri) && (
        <Photo photoKey={photoKey} uri={uri} size="thumb" style={styles.photo} />
      )}
      <View style={styles.lines}>
        <Text variant="meta" numberOfLines={2}>
          {title}
        </Text>
        {text ? (
          <Text variant="meta" color={colors.textSoft} numberOfLines={2} style={styles.text}>
            {text}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.chip,
    borderLeftWidth: 3,
    borderLeftColor: colors.pink,
    backgroundColor: colors.quiet,
    overflow: 'hidden',
  },
  photo: { width: 44, height: 52 },
  lines: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 6 },
  text: { fontWeight: '400' },
});
