import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { TOUCH_TARGET, radius } from '../../theme/layout';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: string;
  /** `overPhoto` is dark enough to stand on any picture. */
  kind?: keyof typeof surfaces;
  count?: number;
}

export function IconButton({
  icon,
  color,
  kind = 'quiet',
  count = 0,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable haptic="light" {...props} style={[styles.button, surfaces[kind], style]}>
      <Icon name={icon} size={20} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}

const surfaces = StyleSheet.create({
  quiet: { backgroundColor: colors.quiet, borderWidth: 1, borderColor: colors.hairline },
  overPhoto: { backgroundColor: colors.scrim },
  plain: {},
});

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: -2, right: -2 },
});
