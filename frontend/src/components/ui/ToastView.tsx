import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays, type Toast } from '../../store/slices/overlays';
import { colors, glow } from '../../theme/colors';
import {
  COLUMN_WIDTH,
  CONTROL_HEIGHT,
  GUTTER,
  TAB_BAR_HEIGHT,
  radius,
  space,
} from '../../theme/layout';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { name: 'information-circle', color: colors.textSoft },
  success: { name: 'checkmark-circle', color: colors.green },
  error: { name: 'alert-circle', color: colors.error },
} as const;

const dismiss = (): void => useOverlays.setState({ toast: null });

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { message, tone = 'info', action } = toast;
  const keyboard = Keyboard.isVisible() ? Keyboard.metrics() : undefined;
  const bottom = useSafeAreaInsets().bottom + (keyboard?.height ?? 0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action || toast.tone === 'error' ? 7000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.lane, { bottom: bottom + TAB_BAR_HEIGHT + space.xl }]}>
      <View role={tone === 'error' ? 'alert' : 'status'} style={styles.toast}>
        <View style={styles.words}>
          <Icon {...TONES[tone]} size={20} />
          <Text variant="strong" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Button
            compact
            kind="plain"
            title={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.raised,
    pointerEvents: 'box-none',
    ...glow(colors.black, 24, 0.6),
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
