import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, tint } from '../../theme/colors';
import { GUTTER, radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { formatDay } from './chat-text';

export function DayDivider({ time }: { time: number }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      color={colors.textMuted}
      center
      style={styles.day}
    >
      {formatDay(time, useNow())}
    </Text>
  );
}

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SectionBreak kind="rule" label={t('chat.unreadMarker')} />
    </View>
  );
}

/** What the party itself says: a new time, a new venue, a cancellation. */
export function Notice({ text }: { text: string | null }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Icon name="information-circle" size={16} color={colors.cyan} />
        <Text variant="meta" style={styles.noticeText}>
          {text}
        </Text>
      </View>
    </View>
  );
}

interface ListEdgeProps {
  /** Shown when there is nothing more to load. */
  note?: string | null;
  title: string;
  more: { isPending: boolean; mutate: () => void };
}

export function ListEdge({ note, title, more }: ListEdgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.edge}>
      {note ? (
        <Text variant="meta" color={colors.textMuted} center maxFontSizeMultiplier={1.5}>
          {note}
        </Text>
      ) : more.isPending ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.pink} />
      ) : (
        <Button compact kind="plain" title={title} onPress={() => more.mutate()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // One height for every state, so that the rows beside it stay where they are.
  edge: { height: 60, alignItems: 'center', justifyContent: 'center' },
  day: { paddingTop: space.lg },
  row: { paddingHorizontal: GUTTER, paddingTop: space.md },
  notice: {
    ...tint(colors.cyan),
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  noticeText: { flexShrink: 1 },
});
