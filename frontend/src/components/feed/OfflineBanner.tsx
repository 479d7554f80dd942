import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reconnectNow } from '../../services/connection/connection';
import { useIsOffline } from '../../store/slices/connection';
import { unsentWork, useOutbox, type OutboxItem } from '../../store/slices/outbox';
import { colors, tint } from '../../theme/colors';
import { GUTTER, isTextLarge, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const KINDS = ['post', 'message', 'like', 'change'] as const;

/** An RSVP, a mute and a Radar edit all count as a change. */
const kindOf = (item: OutboxItem): string => KINDS.find((kind) => kind === item.kind) ?? 'change';

function Waiting(): ReactElement {
  const { t } = useTranslation();
  const items = unsentWork(useOutbox((outbox) => outbox.items));
  const waiting = KINDS.flatMap((kind) => {
    const count = items.filter((item) => kindOf(item) === kind && item.state === 'queued').length;
    return count > 0 ? t(`connection.items.${kind}`, { count }) : [];
  });
  return (
    <Text variant="meta" color={colors.textSoft} maxFontSizeMultiplier={1.5}>
      {waiting.length > 0
        ? t('connection.waiting', { items: waiting.join(', ') })
        : t('connection.showingSaved')}
    </Text>
  );
}

/** Shown while the server is out of reach, whatever the radio says. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline" size={18} color={colors.orange} />
      <View role="status" aria-live="polite" style={styles.lines}>
        <Text variant="label" color={colors.orange} maxFontSizeMultiplier={1.5}>
          {t('connection.offline')}
        </Text>
        <Waiting />
      </View>
      {isTextLarge ? (
        <IconButton
          kind="plain"
          icon="refresh"
          color={colors.orange}
          label={t('connection.retry')}
          onPress={reconnectNow}
        />
      ) : (
        <Button
          compact
          kind="plain"
          accent={colors.orange}
          title={t('connection.retry')}
          onPress={reconnectNow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...tint(colors.orange),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    paddingLeft: GUTTER,
    borderBottomWidth: 1,
  },
  lines: { flex: 1, paddingVertical: space.xs },
});
