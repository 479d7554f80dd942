import type { Party } from '@nightlife/contract/schemas/party';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canOpenChat, useParty } from '../../queries/parties';
import { setRsvp, useWithRsvp } from '../../queries/rsvps';
import { statusAt } from '../../services/party/party-times';
import { useIsOffline } from '../../store/slices/connection';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { WhoSeesGoing } from '../party/WhoSeesGoing';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { useNow } from '../ui/use-now';

/** Buying does not RSVP, so a ticket offers it, and then the chat that it opens. */
export function GoingAction({ partyId }: { partyId: string }): ReactElement | null {
  const { data: party } = useParty(partyId, useIsFocused());
  const now = useNow();
  return party && (canOpenChat(party) ? party.status : statusAt(party, now)) === 'published' ? (
    <Footer>
      <NextStep saved={party} />
    </Footer>
  ) : null;
}

function NextStep({ saved }: { saved: Party }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const party = useWithRsvp(saved);
  if (!canOpenChat(party)) {
    return (
      <>
        <WhoSeesGoing />
        <Button
          title={t('orders.order.going')}
          onPress={() => setRsvp(party, 'going').catch(showError)}
        />
      </>
    );
  }
  const isJoining = !canOpenChat(saved);
  return (
    <Button
      title={t(isJoining ? 'parties.rsvp.joined' : 'orders.order.openChat')}
      icon={isJoining ? 'time-outline' : 'chatbubbles'}
      kind="tinted"
      accent={colors.green}
      disabled={isJoining}
      loading={isJoining && !isOffline}
      onPress={() => navigation.navigate('Chat', { conversationId: party.conversationId })}
    />
  );
}
