import { VERIFIED_RADIUS_M } from '@nightlife/contract/limits';
import { distanceM, presenceAt, type Position } from '@nightlife/contract/rules/distance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KnownVenue } from '../../queries/venues';
import { formatDistance } from '../../services/format';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Chip } from '../ui/Chip';
import { ErrorText } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PRESENCE = {
  verified: { accent: colors.green, icon: 'checkmark-circle' },
  unverified: { accent: colors.orange, icon: 'help-circle' },
  too_far: { accent: colors.error, icon: 'close-circle' },
} as const;

interface VenueChoiceProps {
  venue: KnownVenue | undefined;
  position: Position | null;
  isFinding: boolean;
  onPress: () => void;
}

/** The venue that a post will go to, and whether the device's position backs it up. */
export function VenueChoice({
  venue,
  position,
  isFinding,
  onPress,
}: VenueChoiceProps): ReactElement {
  const { t } = useTranslation();
  const presence = venue && presenceAt(venue, position);
  const distance = venue && position && formatDistance(distanceM(venue, position));

  const note = (): string | undefined => {
    if (isFinding && (!venue || !position)) return t('camera.venue.finding');
    if (!venue) return t(position ? 'camera.venue.noneNear' : 'camera.venue.noPosition');
    return presence === 'unverified' ? t('camera.venue.unverified') : undefined;
  };

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          label={venue ? t('camera.venue.change', { name: venue.name }) : t('camera.venue.choose')}
          haptic="light"
          onPress={onPress}
          style={styles.name}
        >
          <Text
            variant="heading"
            color={venue ? colors.text : colors.pink}
            numberOfLines={2}
            style={styles.shrink}
          >
            {venue?.name ?? t('camera.venue.choose')}
          </Text>
          <Icon name="chevron-down" size={18} color={colors.textSoft} />
        </Touchable>
        {presence && distance ? <Chip label={distance} {...PRESENCE[presence]} /> : null}
      </View>
      {presence === 'too_far' && distance && (
        <ErrorText
          message={t('camera.problem.tooFar', {
            distance,
            limit: formatDistance(VERIFIED_RADIUS_M),
          })}
        />
      )}
      {note() ? (
        <Text variant="meta" color={colors.textMuted}>
          {note()}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  shrink: { flexShrink: 1, minWidth: 0 },
});
