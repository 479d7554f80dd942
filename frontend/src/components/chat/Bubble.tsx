import type { Message } from '@nightlife/contract/schemas/chat';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { BubbleLayout, MessageDraft } from '../../services/chat/timeline';
import { nameOf } from '../../services/format';
import { alpha, colors, glow, tint } from '../../theme/colors';
import { PHOTO_ASPECT, radius, space } from '../../theme/layout';
import { RoleBadge } from '../party/RoleBadge';
import { colorOfName } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CardPreview } from './CardPreview';
import { gistOf } from './chat-text';
import { MessageText } from './MessageText';
import { Quote } from './Quote';

/** A message of more lines is cut short, so that nobody can fill others' screens. */
const MAX_LINES = 20;

interface BubbleProps {
  row: BubbleLayout;
  content: MessageDraft | Message;
  /** Shown above the text. Null is a deleted user. */
  sender?: Message['sender'];
  photo?: { photoKey?: string; uri?: string };
  footnote: string;
  /** The reader has just jumped to it. */
  isSought?: boolean;
  status?: { icon: IconName; label?: string; color?: string };
  onPress: () => void;
  onLongPress: () => void;
  onPressReply?: () => void;
  onPressPost?: () => void;
  onPressCard?: () => void;
  onPressLink?: (url: URL) => void;
  onPressMore?: () => void;
}

export function Bubble({
  row,
  content,
  sender,
  photo,
  footnote,
  isSought,
  status,
  onPressReply,
  onPressPost,
  onPressCard,
  onPressLink,
  onPressMore,
  ...press
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { body, replyTo, quotedPost, card, isAnnouncement, senderRole } = content;
  const isCutShort = (body ?? '').split('\n').length > MAX_LINES;
  const quiet = status?.color ?? colors.textSoft;
  const isNamed = sender !== undefined;
  const stamp = (
    <View style={styles.footnote}>
      <Text variant="meta" color={quiet} style={styles.time}>
        {footnote}
      </Text>
      {status && (
        <View role={status.label ? 'img' : undefined} aria-label={status.label}>
          <Icon name={status.icon} size={13} color={quiet} />
        </View>
      )}
    </View>
  );
  return (
    <Touchable
      {...press}
      onPress={(isCutShort && onPressMore) || press.onPress}
      accessibilityHint={photo || isCutShort ? undefined : t('chat.actions.hint')}
      style={[
        styles.bubble,
        row.mine && styles.mine,
        'forMe' in content && content.forMe && styles.forMe,
        isAnnouncement && styles.announcement,
        isSought && styles.sought,
        row.startsGroup && (row.mine ? styles.tailRight : styles.tailLeft),
        photo && styles.wide,
        card && styles.widest,
      ]}
    >
      {isAnnouncement && (
        <Line>
          <Icon name="megaphone" size={13} color={colors.gold} />
          <Text variant="label" color={colors.gold} maxFontSizeMultiplier={1.3}>
            {t('chat.announcement')}
          </Text>
        </Line>
      )}
      {(isNamed || senderRole) && (
        <Line>
          {isNamed && (
            <Text
              variant="strong"
              color={senderRole ? colors.gold : colorOfName(nameOf(sender))}
              numberOfLines={1}
              style={styles.name}
            >
              {nameOf(sender)}
            </Text>
          )}
          {senderRole && <RoleBadge role={senderRole} />}
          {isNamed && stamp}
        </Line>
      )}
      {replyTo &&
        (row.replyRemoved ? (
          <Quote title={t('chat.removed')} />
        ) : (
          <Shortcut {...press} onPress={onPressReply ?? press.onPress}>
            <Quote title={nameOf(replyTo.sender)} text={gistOf(replyTo)} />
          </Shortcut>
        ))}
      {quotedPost && (
        <Shortcut {...press} onPress={onPressPost ?? press.onPress}>
          <Quote
            photoKey={quotedPost.photoKey}
            title={t('chat.quotedPost', { venue: quotedPost.venueName })}
          />
        </Shortcut>
      )}
      {card && (
        <Shortcut {...press} onPress={onPressCard ?? press.onPress}>
          <CardPreview card={card} />
        </Shortcut>
      )}
      {photo && <Photo {...photo} restricted label={t('chat.photo')} style={styles.photo} />}
      <View style={styles.ending}>
        {body ? (
          <MessageText
            body={body}
            numberOfLines={isCutShort ? MAX_LINES : undefined}
            onPressLink={onPressLink}
            style={[styles.body, isCutShort && styles.cutShort]}
          />
        ) : null}
        {isCutShort && (
          <Text variant="strong" color={colors.cyan}>
            {t('chat.readMore')}
          </Text>
        )}
        {!body && !photo && !card && <Text color={colors.textSoft}>{t('chat.removed')}</Text>}
        {!isNamed && stamp}
      </View>
    </Touchable>
  );
}

/** For fingers alone, as controls cannot nest. The message's menu offers the same. */
function Shortcut(
  props: Pick<BubbleProps, 'onPress' | 'onLongPress'> & { children: ReactNode },
): ReactElement {
  return <Pressable accessible={false} tabIndex={-1} {...props} />;
}

function Line({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.quiet,
    overflow: 'hidden',
  },
  forMe: tint(colors.cyan),
  mine: { ...tint(colors.pink), backgroundColor: alpha(colors.pink, 0.18) },
  announcement: tint(colors.gold),
  sought: { borderColor: colors.text, ...glow(colors.pink, 16, 0.7) },
  tailLeft: { borderTopLeftRadius: 4 },
  tailRight: { borderTopRightRadius: 4 },
  wide: { width: '70%' },
  widest: { width: '78%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1, fontSize: 13 },
  // A fixed shape, so that nothing moves when the photo arrives.
  photo: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT,
    marginTop: space.xs,
    borderRadius: radius.chip,
  },
  ending: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
  body: { flexShrink: 1, maxWidth: '100%', fontSize: 15 },
  cutShort: { width: '100%' },
  footnote: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 2 },
  time: { fontSize: 11, fontWeight: '400' },
});
