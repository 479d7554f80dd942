import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A pill is drawn this far inside its target, above and below. */
const INSET = 5;

interface PillProps {
  label: string;
  accent?: string;
  /** A radio lies on its group's track, and a checkbox stands alone. */
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
}

/** A filter chip narrow enough for the Feed to show all its choices on one line. */
export function Pill({
  label,
  accent = colors.pink,
  role = 'checkbox',
  selected,
  onPress,
}: PillProps): ReactElement {
  const ink = selected ? colors.onAccent : colors.textSoft;
  const fill = selected ? accent : role === 'checkbox' ? colors.quiet : undefined;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      haptic="light"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <Text variant="meta" color={ink} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface SegmentsProps<Option> {
  label: string;
  options: readonly Option[];
  labelOf: (option: Option) => string;
  chosen: Option;
  accent?: string;
  onChoose: (option: Option) => void;
}

export function Segments<Option extends string>(props: SegmentsProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      <View style={styles.track} />
      {props.options.map((option) => (
        <Pill
          key={option}
          role="radio"
          label={props.labelOf(option)}
          accent={props.accent}
          selected={option === props.chosen}
          onPress={() => props.onChoose(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  track: {
    ...StyleSheet.absoluteFill,
    marginVertical: INSET,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
  target: { paddingVertical: INSET, borderRadius: radius.sheet },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.round,
  },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
});
