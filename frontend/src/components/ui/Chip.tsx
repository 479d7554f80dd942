import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, tint } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  accent?: string;
}

/** States a fact. */
export const Chip = memo(function Chip({ label, icon, accent }: ChipProps): ReactElement {
  const ink = accent ?? colors.textSoft;
  return (
    <View style={[styles.fact, accent !== undefined && tint(accent)]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="meta" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

interface FilterChipProps extends ChipProps {
  selected: boolean;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for an independent filter. */
  role?: 'radio' | 'checkbox';
  count?: number;
}

export function FilterChip({
  label,
  icon,
  accent = colors.pink,
  selected,
  role = 'radio',
  count = 0,
  ...props
}: FilterChipProps): ReactElement {
  const ink = selected ? colors.onAccent : colors.textSoft;
  return (
    <Touchable
      {...props}
      role={role}
      label={label}
      aria-checked={selected}
      haptic="light"
      style={styles.target}
    >
      <View style={[styles.filter, selected && { backgroundColor: accent, borderColor: accent }]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="meta" color={ink} style={[styles.label, styles.filterLabel]}>
          {label}
        </Text>
        <CountBadge count={count} accent={selected ? colors.text : accent} />
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Makes the row a radio group of this name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Chips side by side, wrapping when they run out of room. */
export function ChipRow({ label, style, children }: ChipRowProps): ReactElement {
  return (
    <View
      role={label ? 'radiogroup' : undefined}
      aria-label={label}
      style={[styles.row, label !== undefined && styles.choices, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.chipBorder,
    backgroundColor: colors.chip,
  },
  target: {
    maxWidth: '100%',
    borderRadius: radius.sheet,
    paddingVertical: 3,
    justifyContent: 'center',
  },
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.quiet,
  },
  label: { flexShrink: 1 },
  filterLabel: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  // A filter chip's target is taller than its pill, which spaces the lines already.
  choices: { rowGap: 0 },
});
