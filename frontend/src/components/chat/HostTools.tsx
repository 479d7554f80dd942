import { SLOW_MODE_SECONDS } from '@nightlife/contract/rules/chat';
import type { ChatSettingsInput, Conversation } from '@nightlife/contract/schemas/chat';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { saveChatSettings } from '../../queries/conversations';
import { editDraft } from '../../store/slices/chat';
import { showError, showMenu } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { isTextLarge, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { ChipRow, FilterChip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { formatPause } from './chat-text';

type Pace = Pick<Conversation, 'slowModeSeconds' | 'announcementsOnly'>;

const PACES: Required<ChatSettingsInput>[] = [
  ...SLOW_MODE_SECONDS.map((slowModeSeconds) => ({ slowModeSeconds, announcementsOnly: false })),
  { slowModeSeconds: 0, announcementsOnly: true },
];

function nameOfPace(
  { slowModeSeconds, announcementsOnly }: Pace,
  form: 'choice' | 'state',
): string {
  const pace = announcementsOnly ? 'hosts' : slowModeSeconds > 0 ? 'slow' : 'open';
  return t(`chat.pace.${form}.${pace}`, { pause: formatPause(slowModeSeconds) });
}

function choosePace(chat: Conversation): void {
  showMenu({
    title: t('chat.pace.title'),
    actions: PACES.map((pace) => {
      const label = nameOfPace(pace, 'choice');
      return {
        label,
        icon: label === nameOfPace(chat, 'choice') ? 'radio-button-on' : 'radio-button-off',
        onPress: () => void saveChatSettings(chat.id, pace).catch(showError),
      };
    }),
  });
}

interface HostToolsProps {
  chat: Conversation;
  isAnnouncement: boolean;
}

export function HostTools({ chat, isAnnouncement }: HostToolsProps): ReactElement {
  const isRestricted = chat.announcementsOnly || chat.slowModeSeconds > 0;
  const accent = isRestricted ? colors.gold : colors.textSoft;
  const title = nameOfPace(chat, 'state');
  const icon = isRestricted ? 'timer' : 'timer-outline';
  const pace = { kind: 'plain', icon, onPress: () => choosePace(chat) } as const;
  return (
    <ChipRow style={styles.tools}>
      <FilterChip
        role="checkbox"
        icon="megaphone"
        accent={colors.gold}
        label={t('chat.announcement')}
        selected={isAnnouncement}
        onPress={() => editDraft(chat.id, { isAnnouncement: !isAnnouncement })}
      />
      {isTextLarge ? (
        <IconButton {...pace} color={accent} label={title} />
      ) : (
        <Button {...pace} compact accent={accent} title={title} style={styles.pace} />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  tools: { justifyContent: 'space-between', rowGap: 0 },
  pace: { maxWidth: '100%', paddingHorizontal: space.xs },
});
