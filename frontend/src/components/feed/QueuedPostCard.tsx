import { MINUTE_MS } from '@nightlife/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueuedPost } from '../../queries/post-outbox';
import { discardItem, retryItem, useQueuedPhotoUri } from '../../services/outbox/outbox';
import { useWaitingNote } from '../../services/outbox/waiting-note';
import { confirm, showError } from '../../store/slices/overlays';
import { colors, heat } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { HeatCard } from '../ui/HeatCard';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { PostTags } from './PostTags';

/** An own post that the server does not have yet: on its way, or refused. */
export function QueuedPostCard({ item }: { item: QueuedPost }): ReactElement {
  const { t } = useTranslation();
  const photoUri = useQueuedPhotoUri(item);
  const { venue, occupancy, caption } = item.payload;
  const hasFailed = item.state === 'failed';
  const accent = hasFailed ? colors.error : colors.cyan;
  const explanation = useWaitingNote(item);
  const isHeldBack = (item.retryAt ?? 0) > useNow() + MINUTE_MS;
  const progress = isHeldBack ? 'waiting' : 'sending';

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: t('camera.queued.confirmDiscard.title'),
      message: t('camera.queued.confirmDiscard.message'),
      confirmLabel: t('camera.queued.discard'),
      destructive: true,
    });
    if (isSure) await discardItem(item.id);
  }

  return (
    <View role="group" aria-label={t('camera.queued.label', { venue: venue.name })}>
      <HeatCard accent={accent} contentStyle={styles.body}>
        <View style={styles.top}>
          <Photo uri={photoUri ?? undefined} style={styles.photo} />
          <View style={styles.lines}>
            <Text role="status" variant="strong" color={accent}>
              {t(`camera.queued.${hasFailed ? 'failed' : progress}`)}
            </Text>
            <Text variant="cardTitle" numberOfLines={2}>
              {venue.name}
            </Text>
            <Text variant="label" color={heat[occupancy].text}>
              {t(`common.occupancy.${occupancy}`)}
            </Text>
          </View>
          {!explanation && (
            <IconButton
              kind="plain"
              icon="close"
              label={t('camera.queued.discard')}
              onPress={() => discard().catch(showError)}
            />
          )}
        </View>
        <PostTags post={item.payload} />
        {caption ? <Text selectable>{caption}</Text> : null}
        {explanation && <Text color={hasFailed ? accent : colors.textSoft}>{explanation}</Text>}
        {explanation && (
          <View style={styles.actions}>
            {hasFailed && (
              <Button
                compact
                kind="tinted"
                icon="refresh"
                title={t('camera.queued.retry')}
                onPress={() => retryItem(item.id).catch(showError)}
                style={styles.action}
              />
            )}
            <Button
              compact
              kind="secondary"
              title={t('camera.queued.discard')}
              onPress={() => discard().catch(showError)}
              style={styles.action}
            />
          </View>
        )}
      </HeatCard>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 64, height: 80, borderRadius: radius.chip },
  lines: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
