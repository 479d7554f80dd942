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

interface SwipeToRemoveProps {
  /** The row slides back once this settles, if it is still there. */
  onRemove: () => Promise<unknown>;
  /** Wrap the row's own presses in `unlessSwiping`: a mouse ends every drag with a click. */
  children: (unlessSwiping: (press: () => unknown) => () => void) => ReactNode;
}

/** A shortcut only. Each row has a visible button that does the same. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      useNativeAnimations={driver.useNativeDriver}
      overshootRight={false}
      containerStyle={styles.row}
      childrenContainerStyle={styles.cover}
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
