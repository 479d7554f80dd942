import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { alpha, colors } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

const ACCENTS = [colors.pink, colors.orange, colors.purple, colors.cyan, colors.green, colors.blue];

/** The same for a person everywhere, which helps to tell voices apart in a chat. */
export function colorOfName(name: string): string {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return ACCENTS[sum % ACCENTS.length] ?? colors.pink;
}

interface AvatarProps {
  /** `null` for someone who deleted their account. */
  user: { displayName: string; avatarKey?: string | null } | null;
  /** A picked file that is not saved yet. */
  uri?: string;
  size?: number;
  ring?: string;
}

/** Decorative: the name always stands beside it, or in the control's label. */
export function Avatar({ user, uri, size = 40, ring }: AvatarProps): ReactElement {
  const name = user?.displayName.trim() ?? '';
  const [initial] = name;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: alpha(colorOfName(name), 0.22) },
        ring !== undefined && { borderWidth: 2, borderColor: ring },
      ]}
    >
      {uri || user?.avatarKey ? (
        <Photo uri={uri} photoKey={user?.avatarKey} size="thumb" style={StyleSheet.absoluteFill} />
      ) : initial ? (
        <Text
          variant="cardTitle"
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={colors.textSoft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radius.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
