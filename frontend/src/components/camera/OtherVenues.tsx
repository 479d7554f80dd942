import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KnownVenue } from '../../queries/local-venues';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Touchable } from '../ui/Touchable';
import { FooterText } from './FooterText';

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
      <FooterText style={styles.label}>{t('camera.venue.others')}</FooterText>
      {venues.map((venue) => (
        <Touchable
          key={venue.id}
          label={t('camera.venue.switch', { name: venue.name })}
          haptic="medium"
          onPress={() => onChoose(venue)}
          style={styles.target}
        >
          <View style={styles.pill}>
            <FooterText variant="strong" color={colors.text} center numberOfLines={1}>
              {venue.name}
            </FooterText>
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
