import type { CardKind } from '@nightlife/contract/rules/chat';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../services/format';
import { formatDayAndTime } from '../../services/party/party-times';
import { alpha, colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Icon, type IconName } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { cardTitle, type AnyCard } from './chat-text';

const ICONS: Record<CardKind, IconName> = {
  post: 'image',
  venue: 'location',
  party: 'musical-notes',
};

function detailsOf(card: AnyCard, now: number): { photoKey?: string | null; lines: string[] } {
  if (!('preview' in card) || !card.preview) return { lines: [] };
  switch (card.kind) {
    case 'post': {
      const { photoKey, occupancy, vibe, taggedAt } = card.preview;
      const tags = [t(`common.occupancy.${occupancy}`), t(`common.vibe.${vibe}`)].join(' · ');
      return { photoKey, lines: [tags, formatAge(taggedAt, now)] };
    }
    case 'venue':
      return { lines: [card.preview.city] };
    case 'party': {
      const { flyerKey, venueName, startsAt, timeZone, isCancelled } = card.preview;
      const when = isCancelled ? t('chat.card.cancelled') : formatDayAndTime(startsAt, timeZone);
      return { photoKey: flyerKey, lines: [when, venueName] };
    }
  }
}

/** A post, venue or party that someone sent, as far as the reader may see it. */
export function CardPreview({ card }: { card: AnyCard }): ReactElement {
  const { photoKey, lines } = detailsOf(card, useNow());
  const isGone = 'preview' in card && !card.preview;
  const accent = isGone ? colors.textMuted : colors.pink;
  return (
    <View style={styles.card}>
      <View aria-hidden style={[styles.picture, { backgroundColor: alpha(accent, 0.14) }]}>
        {photoKey ? (
          <Photo photoKey={photoKey} size="thumb" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={isGone ? 'eye-off-outline' : ICONS[card.kind]} size={28} color={accent} />
        )}
      </View>
      <View style={styles.lines}>
        <Text variant="label" color={accent} maxFontSizeMultiplier={1.3}>
          {t(`chat.card.kind.${card.kind}`)}
        </Text>
        <Text variant="cardTitle" color={isGone ? colors.textSoft : colors.text} numberOfLines={2}>
          {cardTitle(card)}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="meta" color={colors.textSoft} numberOfLines={2}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginHorizontal: -space.xs,
    borderRadius: radius.chip + 2,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  picture: { width: 76, minHeight: 76, alignItems: 'center', justifyContent: 'center' },
  lines: { flex: 1, justifyContent: 'center', gap: 1, padding: 10 },
});
