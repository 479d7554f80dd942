import { VERIFIED_RADIUS_M } from '@nightlife/contract/limits';
import { distanceM, presenceAt, type Position } from '@nightlife/contract/rules/distance';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KnownVenue } from '../../queries/local-venues';
import { formatDistance } from '../../services/format';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { ErrorText } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FooterText } from './FooterText';

const PRESENCE = {
  verified: { color: colors.green, name: 'checkmark-circle' },
  unverified: { color: colors.orange, name: 'help-circle' },
  too_far: { color: colors.error, name: 'close-circle' },
} as const;

interface VenueChoiceProps {
  venue: KnownVenue | undefined;
  position: Position | null;
  isFinding: boolean;
  onPress: () => void;
  /** The Post button. */
  children: ReactNode;
}

/** The venue that a post will go to, beside Post, and whether the position backs it up. */
export function VenueChoice({
  venue,
  position,
  isFinding,
  onPress,
  children,
}: VenueChoiceProps): ReactElement {
  const { t } = useTranslation();
  const distance = venue && position && formatDistance(distanceM(venue, position));
  const presence = venue && (position || !isFinding) ? presenceAt(venue, position) : undefined;
  const mark = presence && PRESENCE[presence];

  const note = (): string => {
    if (presence === 'unverified') return t('camera.venue.unverified');
    if (distance) return distance;
    if (isFinding) return t('camera.venue.finding');
    return t(position ? 'camera.venue.noneNear' : 'camera.venue.noPosition');
  };

  return (
    <View style={styles.lines}>
      {presence === 'too_far' && (
        <ErrorText
          message={t('camera.problem.tooFar', {
            distance: note(),
            limit: formatDistance(VERIFIED_RADIUS_M),
          })}
        />
      )}
      <View style={styles.row}>
        <View style={styles.venue}>
          <Touchable
            label={
              venue ? t('camera.venue.change', { name: venue.name }) : t('camera.venue.choose')
            }
            haptic="light"
            onPress={onPress}
            style={styles.line}
          >
            <FooterText
              variant="cardTitle"
              color={venue ? colors.text : colors.pink}
              numberOfLines={2}
              style={styles.shrink}
            >
              {venue?.name ?? t('camera.venue.choose')}
            </FooterText>
            <Icon name="chevron-down" size={16} color={colors.textSoft} />
          </Touchable>
          <View style={[styles.line, styles.note]}>
            {mark && <Icon {...mark} size={14} />}
            <FooterText color={mark?.color ?? colors.textMuted} style={styles.shrink}>
              {note()}
            </FooterText>
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  venue: { flex: 1 },
  // The name's touch target is taller than its text.
  note: { marginTop: -space.xs, pointerEvents: 'none' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1, minWidth: 0 },
});
