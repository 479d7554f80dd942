import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export function OsmCredit(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(LICENCE_URL)} style={styles.link}>
      <Text variant="meta" color={colors.textMuted} center maxFontSizeMultiplier={1.3}>
        {t('venue.credit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center' } });
