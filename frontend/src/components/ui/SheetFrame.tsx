import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { COLUMN_WIDTH, isTextLarge, radius, space } from '../../theme/layout';
import { springs, useReducedMotion } from '../../theme/motion';
import { countPress, noteTouch } from './double-tap';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnimatedValue } from './use-animation';
import { useIsCovered } from './use-is-covered';
import { useHomeBarInset } from './use-home-bar-inset';

const RISE = 320;
const DRAG_TO_CLOSE = 90;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** A fixed 85% of the window, for lists and search. */
  tall?: boolean;
  /** Turn it off when the child is a list. */
  scroll?: boolean;
  /**
   * On iOS, covers its parent with no native modal. iOS opens no modal while another is leaving,
   * and of two that close together it leaves one up, unseen and taking every touch.
   */
  inPlace?: boolean;
  /** Drawn over the sheet. A second sheet goes here, with `inPlace`. */
  overlay?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetFrame({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  tall,
  scroll = true,
  footer,
  overlay,
  inPlace,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const homeBar = useHomeBarInset();
  const isCovered = useIsCovered();
  const reduced = useReducedMotion();
  const offset = useAnimatedValue(reduced ? 0 : RISE);
  const settle = useMemo(
    () => () =>
      reduced
        ? offset.setValue(0)
        : Animated.spring(offset, {
            toValue: 0,
            overshootClamping: true,
            ...springs.sheet,
          }).start(),
    [offset, reduced],
  );
  useEffect(settle, [settle]);
  useEffect(() => {
    // A keyboard that is already open would cover the sheet.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderTerminate: settle,
        onPanResponderRelease: (_event, { dy }) => {
          settle();
          if (dy > DRAG_TO_CLOSE) onClose();
        },
      }),
    [offset, onClose, settle],
  );

  const body = (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: insets.top + space.lg }]}
    >
      <Animated.View
        style={[
          styles.sheet,
          tall && styles.tall,
          {
            paddingBottom: Math.max(homeBar, space.lg),
            transform: [{ translateY: offset }],
          },
        ]}
      >
        <View style={styles.head}>
          <View {...drag.panHandlers} style={styles.grip}>
            <Text role="heading" aria-level={2} variant="heading" selectable={false}>
              {title}
            </Text>
          </View>
          <View style={styles.handle} />
          <IconButton
            kind="plain"
            icon="close"
            color={colors.textSoft}
            label={t('common.close')}
            style={styles.close}
            onPress={onClose}
          />
        </View>
        {scroll ? (
          <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
        ) : (
          <View style={[styles.content, tall && styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      {/* After the sheet, because a browser focuses whatever comes first. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onTouchStart={noteTouch}
        onPress={(event) => countPress(event) && onClose()}
        style={styles.outside}
      />
    </KeyboardAvoidingView>
  );

  if (inPlace && Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {body}
        {overlay}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {body}
      {overlay}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.backdrop,
  },
  outside: { ...StyleSheet.absoluteFill, cursor: 'auto' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  tall: { height: isTextLarge ? '100%' : '85%' },
  head: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: space.sm },
  close: { marginTop: space.xl },
  grip: { flex: 1, paddingLeft: space.xl, paddingTop: 28, paddingBottom: space.sm },
  handle: {
    position: 'absolute',
    top: 10,
    left: '50%',
    marginLeft: -22,
    width: 44,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.slate,
    pointerEvents: 'none',
  },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
  fill: { flex: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm },
});
