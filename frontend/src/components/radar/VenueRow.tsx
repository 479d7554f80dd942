import type { RadarVenue } from '@nightlife/contract/schemas/radar';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { editVenue } from '../../queries/radar-edits';
import { formatAge } from '../../services/format';
import { askToNotify } from '../../services/push/alerts';
import { showError, showToast } from '../../store/slices/overlays';
import { colors, heat, tint } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Chip, ChipRow } from '../ui/Chip';
import { HeatCard } from '../ui/HeatCard';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SwipeToRemove } from './SwipeToRemove';

export function VenueRow({ entry, now }: { entry: RadarVenue; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venue, summary, alertWhenPacked: alertIsOn } = entry;
  const { id: venueId, name } = venue;
  const { occupancy, vibe, latestAt, postCount } = summary;
  const keep = (alertWhenPacked: boolean): Promise<void> =>
    editVenue({ venue, onRadar: true, alertWhenPacked });

  const remove = (): Promise<void> => {
    showToast({
      message: t('radar.removed', { name }),
      action: { label: t('common.undo'), onPress: () => keep(alertIsOn) },
    });
    return editVenue({ venue, onRadar: false });
  };

  const toggleAlert = (): Promise<void> => {
    if (!alertIsOn) {
      askToNotify().catch(showError);
      showToast({ message: t('radar.alertOn', { name }), tone: 'success' });
    }
    return keep(!alertIsOn);
  };

  return (
    <SwipeToRemove onRemove={remove}>
      {(unlessSwiping) => (
        <HeatCard occupancy={occupancy} contentStyle={styles.card}>
          <Row
            title={name}
            subtitle={`${venue.city} · ${latestAt ? t('radar.reading', { age: formatAge(latestAt, now), count: postCount }) : t('radar.noReading')}`}
            onPress={unlessSwiping(() => navigation.navigate('Venue', { venueId }))}
            actions={
              <>
                <IconButton
                  role="switch"
                  aria-checked={alertIsOn}
                  icon={alertIsOn ? 'notifications' : 'notifications-outline'}
                  color={alertIsOn ? colors.pink : colors.textSoft}
                  style={alertIsOn && tint(colors.pink)}
                  label={t('radar.alert', { name })}
                  onPress={unlessSwiping(toggleAlert)}
                />
                <IconButton
                  kind="plain"
                  icon="close"
                  color={colors.textMuted}
                  label={t('radar.removeNamed', { name })}
                  onPress={unlessSwiping(remove)}
                />
              </>
            }
          >
            {occupancy && (
              <ChipRow style={styles.chips}>
                <Chip
                  icon="flame"
                  accent={heat[occupancy].text}
                  label={t(`common.occupancy.${occupancy}`)}
                />
                {vibe && <Chip icon="sparkles" label={t(`common.vibe.${vibe}`)} />}
              </ChipRow>
            )}
          </Row>
        </HeatCard>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingLeft: 5 },
  chips: { marginTop: space.xs },
});
