import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { haptic } from '../../services/haptics';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { driver } from '../../theme/motion';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ACTION_WIDTH = 104;

export type UnlessSwiping = (press: () => unknown) => () => void;

interface SwipeToRemoveProps {
  /** The colour of the card that holds the row. Without it, the row is a card of its own. */
  surface?: string;
  /** The row slides back once this settles, if it is still there. */
  onRemove: () => Promise<unknown>;
  /** Wrap the row's own presses in `unlessSwiping`: a mouse ends every drag with a click. */
  children: (unlessSwiping: UnlessSwiping) => ReactNode;
}

/** A shortcut only. Edit gives each row a button that does the same. */
export function SwipeToRemove({ surface, onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      useNativeAnimations={driver.useNativeDriver}
      overshootRight={false}
      containerStyle={surface ? undefined : styles.row}
      childrenContainerStyle={surface ? { backgroundColor: surface } : styles.cover}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={(_side, row) => {
        haptic('medium');
        void onRemove().finally(row.close);
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, !swiping && styles.idle]}>
          <Icon name="trash-outline" size={20} color={colors.error} />
          <Text variant="meta" color={colors.error} maxFontSizeMultiplier={1.5}>
            {t('radar.remove')}
          </Text>
        </View>
      )}
    >
      {children((press) => () => void (swiping || press()))}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card },
  cover: { borderRadius: radius.card, backgroundColor: colors.page },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  idle: { opacity: 0 },
});
