import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { isTextLarge, radius, space } from '../../theme/layout';
import { Icon, type IconName } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TileRowProps {
  photoKey: string | null;
  blurhash?: string | null;
  /** Stands in for a missing photo. */
  icon: IconName;
  rim?: string;
  testID?: string;
  onPress: () => void;
  children: ReactNode;
}

/** A picture beside a few short lines. It fills the height that it is given. */
export function TileRow({
  photoKey,
  blurhash,
  icon,
  rim = colors.hairline,
  children,
  ...press
}: TileRowProps): ReactElement {
  return (
    <Touchable role="link" haptic="light" {...press} style={[styles.row, { borderColor: rim }]}>
      {photoKey ? (
        <Photo photoKey={photoKey} blurhash={blurhash} size="thumb" style={styles.picture} />
      ) : (
        <View style={styles.picture}>
          <Icon name={icon} size={24} color={colors.textMuted} />
        </View>
      )}
      <View style={styles.lines}>{children}</View>
    </Touchable>
  );
}

export function FactLine({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.line}>{children}</View>;
}

interface FactProps {
  color?: string;
  /** What users wrote is cut to one line. The app's own words wrap. */
  isUsersText?: boolean;
  /** Takes the rest of its `FactLine`. */
  grows?: boolean;
  children: string;
}

export function Fact({
  color = colors.textMuted,
  isUsersText,
  grows,
  children,
}: FactProps): ReactElement {
  return (
    <Text
      variant="meta"
      color={color}
      numberOfLines={isUsersText ? 1 : undefined}
      maxFontSizeMultiplier={1.5}
      style={[styles.fact, isUsersText && styles.shrinks, grows && styles.grows]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    minHeight: 72,
    flexDirection: 'row',
    borderRadius: radius.field,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  picture: {
    width: isTextLarge ? '15%' : '21%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.panel,
  },
  lines: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 10, paddingVertical: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: isTextLarge ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  fact: { flexShrink: 0, lineHeight: 15 },
  shrinks: { flexShrink: 1 },
  grows: { flexGrow: 1, flexShrink: 1, flexBasis: isTextLarge ? 'auto' : 80 },
});
