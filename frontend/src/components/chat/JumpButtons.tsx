import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, glow } from '../../theme/colors';
import { GUTTER, radius, space, TOUCH_TARGET } from '../../theme/layout';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import type { ChatPlace } from './use-chat-place';
import type { ChatReading } from './use-reading';

interface JumpButtonsProps {
  place: ChatPlace;
  reading: ChatReading;
  isAtEnd: boolean;
  /** A message of the viewer's was refused. It stands at the end of the chat. */
  hasFailed: boolean;
}

/** What floats over the messages: the way back, the next mention, and the end of the chat. */
export function JumpButtons({
  place,
  reading,
  isAtEnd,
  hasFailed,
}: JumpButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { wayBack } = place;
  const { unreadCount: count, forMeSeqs } = reading;
  const [nextForMe] = forMeSeqs;
  const isAway = !place.spot.selection.only && (!isAtEnd || (wayBack !== null && count > 0));
  const toLatest = count > 0 ? t('chat.jumpWithNew', { count }) : t('chat.jump');

  return (
    <View style={styles.layer}>
      {wayBack && (
        <Button
          compact
          kind="secondary"
          icon="arrow-undo"
          title={t(`chat.backTo.${wayBack}`)}
          onPress={place.goBack}
          style={[styles.floating, styles.back]}
        />
      )}
      <View style={styles.column}>
        {place.isJumping && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.pink}
            style={[styles.floating, styles.spinner]}
          />
        )}
        {nextForMe !== undefined && (
          <IconButton
            icon="at"
            color={colors.onAccent}
            label={t('chat.jumpToMine', { count: forMeSeqs.length })}
            count={forMeSeqs.length > 1 ? forMeSeqs.length : 0}
            onPress={() => place.readFrom(nextForMe)}
            style={[styles.floating, styles.mention]}
          />
        )}
        {isAway && (
          <IconButton
            icon={hasFailed ? 'alert-circle' : 'chevron-down'}
            color={hasFailed ? colors.error : undefined}
            label={hasFailed ? t('chat.jumpToFailed') : toLatest}
            count={count}
            onPress={place.showLatest}
            style={styles.floating}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: GUTTER,
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  column: { gap: space.sm },
  floating: {
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    ...glow(colors.black, 12, 0.6),
  },
  back: { flexShrink: 1 },
  mention: { backgroundColor: colors.cyan },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
