import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { haptic } from '../../services/haptics';
import { colors, glow } from '../../theme/colors';
import { TOUCH_TARGET, radius } from '../../theme/layout';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const STEP = 10;
const MIDDLE = 50;
const THUMB = 26;
const STOPS = Array.from({ length: 100 / STEP + 1 }, (_, index) => index * STEP);
/** A finger that moves this far sideways is sliding, and this far up or down is scrolling. */
const SLOP = 6;
const KEY_STEPS: Record<string, number> = {
  ArrowRight: STEP,
  ArrowUp: STEP,
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  Home: -100,
  End: 100,
};

interface RatioSliderProps {
  /** Percent women, or null while unset. */
  value: number | null;
  onChange: (value: number | null) => void;
}

export function RatioSlider({ value, onChange }: RatioSliderProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const touch = useRef({ startX: 0, startY: 0, left: 0, isSliding: false });
  const shown =
    value === null ? t('camera.ratio.unset') : t('camera.ratio.value', { percent: value });

  const set = (percent: number): void => {
    const next = Math.min(100, Math.max(0, Math.round(percent / STEP) * STEP));
    if (next === value) return;
    haptic('light');
    onChange(next);
  };
  const nudge = (step: number): void =>
    set(value === null && Math.abs(step) === STEP ? MIDDLE : (value ?? MIDDLE) + step);
  const setAt = (pageX: number): void =>
    set(((pageX - touch.current.left - THUMB / 2) / (width - THUMB)) * 100);

  // Nothing is set on touch-down, so that a scroll which starts here does not tag the post.
  const begin = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void => {
    touch.current = { startX: pageX, startY: pageY, left: pageX - locationX, isSliding: false };
  };
  const move = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const { startX, startY } = touch.current;
    touch.current.isSliding ||= Math.abs(pageX - startX) > Math.max(SLOP, Math.abs(pageY - startY));
    if (touch.current.isSliding) setAt(pageX);
  };
  const end = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    if (Math.abs(pageY - touch.current.startY) <= SLOP) setAt(pageX);
  };
  const keyboard = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }): void {
      const step = KEY_STEPS[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      nudge(step);
    },
  };

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label" color={colors.textMuted} style={styles.label}>
          {t('camera.ratio.label')}
        </Text>
        <Text variant="strong" color={value === null ? colors.textMuted : colors.cyan}>
          {shown}
        </Text>
      </View>
      <View style={styles.row}>
        <View
          {...keyboard}
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('camera.ratio.label')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={value ?? MIDDLE}
          aria-valuetext={shown}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nudge(nativeEvent.actionName === 'increment' ? STEP : -STEP)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => !touch.current.isSliding}
          onResponderGrant={begin}
          onResponderMove={move}
          onResponderRelease={end}
          style={styles.slider}
        >
          <View style={styles.track}>
            {value !== null && <View style={[styles.filled, { width: `${value}%` }]} />}
            {STOPS.map((stop) => (
              <View key={stop} style={styles.stop} />
            ))}
            <View
              style={[styles.thumb, { left: `${value ?? MIDDLE}%` }, value !== null && styles.set]}
            />
          </View>
        </View>
        <IconButton
          kind="plain"
          icon="close-circle"
          color={colors.textMuted}
          label={t('camera.ratio.clear')}
          onPress={() => onChange(null)}
          disabled={value === null}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  slider: {
    flex: 1,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
    borderRadius: radius.field,
    userSelect: 'none',
    cursor: 'pointer',
  },
  track: {
    height: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.round,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  filled: {
    position: 'absolute',
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.cyan,
  },
  stop: { width: 2, height: 2, borderRadius: 1, backgroundColor: colors.textMuted },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.textMuted,
    backgroundColor: colors.panel,
  },
  set: { borderColor: colors.cyan, backgroundColor: colors.text, ...glow(colors.cyan, 12) },
});
