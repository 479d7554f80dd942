import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KnownVenue } from '../../queries/local-venues';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FOOTER_TEXT_SCALE } from './TagSheet';

interface OtherVenuesProps {
  venues: KnownVenue[];
  onChoose: (venue: KnownVenue) => void;
}

/** The neighbours that the fix cannot rule out, each one tap away. */
export function OtherVenues({ venues, onChoose }: OtherVenuesProps): ReactElement | null {
  const { t } = useTranslation();
  if (venues.length === 0) return null;
  return (
    <View style={styles.row}>
      <Text
        variant="meta"
        color={colors.textMuted}
        maxFontSizeMultiplier={FOOTER_TEXT_SCALE}
        style={styles.label}
      >
        {t('camera.venue.others')}
      </Text>
      {venues.map((venue) => (
        <Touchable
          key={venue.id}
          label={t('camera.venue.switch', { name: venue.name })}
          haptic="medium"
          onPress={() => onChoose(venue)}
          style={styles.target}
        >
          <View style={styles.pill}>
            <Text
              variant="strong"
              center
              numberOfLines={1}
              maxFontSizeMultiplier={FOOTER_TEXT_SCALE}
            >
              {venue.name}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  label: { flexShrink: 0 },
  target: { flexShrink: 1, justifyContent: 'center', borderRadius: radius.sheet },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.quiet,
  },
});
