import { TEXT_LIMITS } from '@nightlife/contract/limits';
import type { Conversation } from '@nightlife/contract/schemas/chat';
import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { setDraftPhoto } from '../../services/chat/saved-drafts';
import { completeMention, cursorAfterEdit, typedMention } from '../../services/chat/typed-mention';
import { nameOf } from '../../services/format';
import { pickPhoto } from '../../services/photos';
import { editDraft } from '../../store/slices/chat';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space, TOUCH_TARGET } from '../../theme/layout';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { formatPause, gistOf } from './chat-text';
import { composerInputProps } from './composer-input';
import { HostTools } from './HostTools';
import { MentionSuggestions } from './MentionSuggestions';
import { Quote } from './Quote';
import { useComposer, type ComposerProps } from './use-composer';

const COUNTER_FROM = TEXT_LIMITS.message - 100;

function RemoveButton(props: { label: string; onPress: () => void }): ReactElement {
  return <IconButton {...props} kind="plain" icon="close" color={colors.textSoft} />;
}

/** The limit that the viewer writes under, told before they meet it. */
function limitOf(chat: Conversation, waitSeconds: number): string | null {
  const { textsLeft, peer, slowModeSeconds, myRole } = chat;
  if (textsLeft !== null)
    return t('chat.request.textsLeft', { count: textsLeft, name: nameOf(peer) });
  if (waitSeconds > 0) return t('chat.pace.wait', { pause: formatPause(waitSeconds) });
  if (slowModeSeconds === 0 || myRole) return null;
  return t('chat.pace.hint', { pause: formatPause(slowModeSeconds) });
}

export function Composer(props: ComposerProps): ReactElement {
  const { chat, known } = props;
  const input = useRef<TextInput>(null);
  const composer = useComposer(props);
  const { text, replyTo, quotedPost, photoUri, isAnnouncement, isTooLong, length } = composer;
  const { style: platformStyle, ...platformProps } = composerInputProps(composer.send);
  const [cursor, setCursor] = useState(0);
  const typed = chat.party ? typedMention(text, cursor) : undefined;
  const hint = isAnnouncement
    ? t('chat.composer.announceHint')
    : limitOf(chat, composer.waitSeconds);

  useEffect(() => {
    if (!replyTo) return;
    // The menu that offered Reply hands the focus back as it closes.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [replyTo]);

  async function choosePhoto(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) await setDraftPhoto(chat.id, photo.uri);
  }

  return (
    <View style={styles.composer}>
      {typed !== undefined && (
        <MentionSuggestions
          conversationId={chat.id}
          typed={typed}
          messages={known.messages}
          onChoose={({ username }) => {
            editDraft(chat.id, { text: completeMention(text, cursor, username) });
            setCursor(0);
            input.current?.focus();
          }}
        />
      )}
      {replyTo && (
        <Quote
          title={t('chat.composer.replyingTo', { name: nameOf(replyTo.sender) })}
          text={gistOf(replyTo)}
          action={
            <RemoveButton
              label={t('chat.composer.cancelReply')}
              onPress={() => editDraft(chat.id, { replyTo: null })}
            />
          }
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
            <RemoveButton
              label={t('chat.composer.removePhoto')}
              onPress={() => setDraftPhoto(chat.id, null).catch(showError)}
            />
          }
        />
      )}
      {chat.myRole && <HostTools chat={chat} isAnnouncement={isAnnouncement} />}
      {hint && (
        <Text variant="meta" color={colors.textMuted} center maxFontSizeMultiplier={1.5}>
          {hint}
        </Text>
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
        {chat.textsLeft === null && (
          <IconButton
            icon="image-outline"
            label={t('chat.composer.addPhoto')}
            onPress={() => choosePhoto().catch(showError)}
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
          value={text}
          onChangeText={(edited) => {
            setCursor(cursorAfterEdit(text, edited));
            editDraft(chat.id, { text: edited });
          }}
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
          style={{ backgroundColor: isAnnouncement ? colors.gold : colors.pink }}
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
