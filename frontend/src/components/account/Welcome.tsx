import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { alpha, colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Pulse } from '../ui/Pulse';
import { Text } from '../ui/Text';

/** The shape of a night, in percent of the full height: quiet at both ends, packed in between. */
const LEVELS = [10, 18, 14, 30, 42, 34, 58, 76, 62, 88, 100, 80, 92, 66, 48, 56, 32, 22, 12];

function colorOf(level: number): string {
  if (level >= 70) return colors.pink;
  if (level >= 45) return colors.orange;
  return level >= 25 ? colors.purple : colors.blue;
}

function Equaliser(): ReactElement {
  return (
    <View style={styles.bars}>
      <View style={styles.row}>
        {LEVELS.map((level, index) => (
          <Pulse
            key={index}
            periodMs={2200 + ((index * 7) % 5) * 450}
            low={0.45}
            style={[styles.bar, { height: `${level}%` }]}
          >
            <LinearGradient
              colors={[colorOf(level), alpha(colorOf(level), 0.05)]}
              style={styles.light}
            />
          </Pulse>
        ))}
      </View>
    </View>
  );
}

export function Welcome({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.welcome}>
      <Equaliser />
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
  bars: { flexGrow: 1, flexBasis: 72, maxHeight: 280, marginBottom: space.sm },
  row: { ...StyleSheet.absoluteFill, flexDirection: 'row', alignItems: 'flex-end', gap: 7 },
  bar: { flex: 1 },
  light: { flex: 1, borderRadius: radius.round },
  wordmark: { fontSize: 13, lineHeight: 18, fontWeight: '900', letterSpacing: 4 },
});
