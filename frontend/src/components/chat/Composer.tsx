import { TEXT_LIMITS } from '@nightlife/contract/limits';
import type { ConversationDetail, Message } from '@nightlife/contract/schemas/chat';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { nameOf } from '../../services/format';
import { editDraft } from '../../store/slices/chat';
import { colors } from '../../theme/colors';
import { space, TOUCH_TARGET } from '../../theme/layout';
import { ChipRow, FilterChip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { gistOf } from './chat-text';
import { composerInputProps } from './composer-input';
import { Quote } from './Quote';
import { useComposer } from './use-composer';

const COUNTER_FROM = TEXT_LIMITS.message - 100;

interface ComposerProps {
  chat: ConversationDetail;
  replyTo: Message | null;
  onReplyDone: () => void;
}

function RemoveButton(props: { label: string; onPress: () => void }): ReactElement {
  return <IconButton {...props} kind="plain" icon="close" color={colors.textSoft} />;
}

export function Composer({ chat, replyTo, onReplyDone }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const composer = useComposer(chat, replyTo, onReplyDone);
  const { quotedPost, photoUri, isAnnouncement, isTooLong, length } = composer;
  const { style: platformStyle, ...platformProps } = composerInputProps(composer.send);
  const accent = isAnnouncement ? colors.gold : colors.pink;

  const replyId = replyTo?.id;
  useEffect(() => {
    if (!replyId) return;
    // The menu that offered Reply hands the focus back as it closes.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [replyId]);

  return (
    <View style={styles.composer}>
      {replyTo && (
        <Quote
          title={t('chat.composer.replyingTo', { name: nameOf(replyTo.sender) })}
          text={gistOf(replyTo)}
          action={<RemoveButton label={t('chat.composer.cancelReply')} onPress={onReplyDone} />}
        />
      )}
      {quotedPost && (
        <Quote
          photoKey={quotedPost.photoKey}
          title={t('chat.quotedPost', { venue: quotedPost.venueName })}
          action={
            <RemoveButton
              label={t('chat.composer.removePost')}
              onPress={() => editDraft(chat.id, { quotedPost: null })}
            />
          }
        />
      )}
      {photoUri && (
        <Quote
          uri={photoUri}
          title={t('chat.photo')}
          action={
            <RemoveButton label={t('chat.composer.removePhoto')} onPress={composer.removePhoto} />
          }
        />
      )}
      {chat.myRole && (
        <ChipRow>
          <FilterChip
            role="checkbox"
            icon="megaphone"
            accent={colors.gold}
            label={t('chat.announcement')}
            selected={isAnnouncement}
            onPress={() => composer.setAnnouncement(!isAnnouncement)}
          />
          {isAnnouncement && (
            <Text variant="meta" color={colors.textMuted}>
              {t('chat.composer.announceHint')}
            </Text>
          )}
        </ChipRow>
      )}
      {(isTooLong || length >= COUNTER_FROM) && (
        <Text
          role={isTooLong ? 'alert' : undefined}
          variant="meta"
          color={isTooLong ? colors.error : colors.textMuted}
        >
          {t(isTooLong ? 'chat.composer.tooLong' : 'chat.composer.counter', {
            length,
            max: TEXT_LIMITS.message,
          })}
        </Text>
      )}
      <View style={styles.bar}>
        {chat.canSendPhotos && (
          <IconButton
            icon="image-outline"
            label={t('chat.composer.addPhoto')}
            onPress={composer.choosePhoto}
          />
        )}
        <Input
          {...platformProps}
          ref={input}
          multiline
          label={t('chat.composer.label')}
          placeholder={t(
            isAnnouncement ? 'chat.composer.announcePlaceholder' : 'chat.composer.label',
          )}
          value={composer.text}
          onChangeText={(text) => editDraft(chat.id, { text })}
          style={[styles.input, isAnnouncement && styles.announcing, platformStyle]}
        />
        <IconButton
          kind="plain"
          icon="arrow-up"
          color={colors.onAccent}
          label={t('chat.composer.send')}
          disabled={!composer.canSend}
          onPress={() => {
            composer.send();
            input.current?.focus();
          }}
          style={{ backgroundColor: accent }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6 },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    lineHeight: 20,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  announcing: { borderColor: colors.goldMuted },
});
