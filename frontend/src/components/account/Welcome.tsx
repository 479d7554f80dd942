import { OCCUPANCIES } from '@nightlife/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, glow, heat } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Pulse } from '../ui/Pulse';
import { Text } from '../ui/Text';

/** The mark is the heat scale itself: four bars, from empty to packed. */
export function Welcome({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.welcome}>
      <View style={styles.bars}>
        {OCCUPANCIES.map((occupancy, level) => (
          <Pulse
            key={occupancy}
            periodMs={4400 - level * 700}
            low={0.6}
            style={[
              styles.bar,
              glow(heat[occupancy].rim, 28, level * 0.2),
              { height: 24 + level * 18, backgroundColor: heat[occupancy].rim },
            ]}
          />
        ))}
      </View>
      <Text variant="label" color={colors.pink} style={styles.wordmark}>
        {t('common.appName')}
      </Text>
      <Text role="heading" variant="hero">
        {title}
      </Text>
      <Text color={colors.textSoft}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingTop: space.xxl,
    paddingBottom: space.sm,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 7, marginBottom: space.lg },
  bar: { width: 14, borderRadius: radius.round },
  wordmark: { fontSize: 13, lineHeight: 18, fontWeight: '900', letterSpacing: 4 },
});
