import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { fontScale } from '../../theme/font-scale';
import { space } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'label' | 'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string;
  /** Keeps the title and the subtitle to two lines each, for what users wrote. */
  brief?: boolean;
  icon?: IconName;
  color?: string;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Inside the pressable part, in place of the chevron. `null` shows neither. */
  trailing?: ReactNode;
  /** Controls of their own, beside the pressable part. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  brief,
  icon,
  color,
  leading,
  trailing,
  actions,
  style,
  children,
  ...press
}: RowProps): ReactElement {
  const numberOfLines = brief ? 2 : undefined;
  const chevron = press.onPress && !actions && (
    <Icon name="chevron-forward" size={16} color={colors.textMuted} />
  );
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={20} color={color ?? colors.textSoft} />)}
      <View style={styles.lines}>
        <Text variant="button" color={color} numberOfLines={numberOfLines} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color={colors.textMuted} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {press.onPress ? (
        <Touchable {...press} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    // The actions drop below the words before those get too narrow to read.
    flexBasis: 170 * fontScale,
    maxWidth: '100%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  lines: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.sm,
    paddingVertical: 6,
  },
});
