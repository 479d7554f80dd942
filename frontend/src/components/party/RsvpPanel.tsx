import type { RsvpStatus } from '@nightlife/contract/enums';
import type { Party } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canOpenChat } from '../../queries/parties';
import { setRsvp, useWithRsvp } from '../../queries/rsvps';
import { haptic } from '../../services/haptics';
import { statusAt } from '../../services/party/party-times';
import { useIsOffline } from '../../store/slices/connection';
import { confirm, showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { CARD_GAP } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { Attendees } from './Attendees';
import { WhoSeesGoing } from './WhoSeesGoing';

const ACCENTS = {
  ask: colors.pink,
  joined: colors.green,
  hosting: colors.gold,
  draft: colors.gold,
  onHold: colors.orange,
  cancelled: colors.error,
  ended: colors.textMuted,
};

function standing(party: Party, now: number): keyof typeof ACCENTS {
  const status = statusAt(party, now);
  if (status !== 'published') return status;
  if (party.isOnHold) return 'onHold';
  if (party.myRole) return 'hosting';
  return party.myRsvp === 'going' ? 'joined' : 'ask';
}

export function RsvpPanel({ party: saved }: { party: Party }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const party = useWithRsvp(saved);
  const isWaiting = useIsOffline() && party.isRsvpUnsent;
  const state = standing(party, useNow());
  const isMember = canOpenChat(party) && canOpenChat(saved);
  const isOn = state === 'ask' || state === 'joined' || state === 'hosting';
  // The chat outlasts the party, and so does the way back for someone who left it.
  const canRejoin =
    state === 'ended' &&
    party.status === 'published' &&
    party.myRsvp === 'not_going' &&
    !party.myRole;

  const answer = (status: RsvpStatus): void => {
    haptic('success');
    setRsvp(party, status).catch(showError);
  };

  const leave = async (): Promise<void> => {
    const isSure =
      isOn ||
      (await confirm({
        title: t('parties.rsvp.leaveTitle'),
        message: t('parties.rsvp.leaveMessage'),
        confirmLabel: t('parties.rsvp.leave'),
        cancelLabel: t('parties.rsvp.stay'),
        destructive: true,
      }));
    if (isSure) answer('not_going');
  };

  return (
    <Panel accent={ACCENTS[state]}>
      <View aria-live="polite">
        <Text variant="heading" color={state === 'ask' ? colors.text : ACCENTS[state]}>
          {t(`parties.rsvp.${state}`)}
        </Text>
        <Text color={colors.textSoft}>
          {t(isWaiting ? 'parties.rsvp.waiting' : `parties.rsvp.${state}Hint`)}
        </Text>
      </View>
      {(isOn || party.goingCount > 0) && <Attendees party={party} isOver={state === 'ended'} />}
      {(state === 'ask' || state === 'joined') && <WhoSeesGoing />}
      <View style={styles.buttons}>
        {(state === 'ask' || canRejoin) && (
          <Button
            icon="add"
            title={t(canRejoin ? 'parties.rsvp.rejoin' : 'parties.rsvp.going')}
            onPress={() => answer('going')}
            style={styles.button}
          />
        )}
        <Button
          icon={isMember ? 'chatbubbles' : 'lock-closed'}
          kind={isMember ? 'primary' : 'secondary'}
          accent={party.myRole ? colors.gold : colors.green}
          title={t('parties.rsvp.openChat')}
          disabled={!isMember}
          loading={!isMember && state === 'joined' && !isWaiting}
          onPress={() => navigation.navigate('Chat', { conversationId: party.conversationId })}
          style={styles.button}
        />
        {party.myRsvp === 'going' && (
          <Button
            kind="secondary"
            title={t('parties.rsvp.notGoing')}
            onPress={leave}
            style={styles.button}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  button: { flexGrow: 1 },
});
