import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canOpenChat, useParty, useRsvp } from '../../queries/parties';
import { useIsOffline } from '../../store/slices/connection';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';

/** Buying does not RSVP, so a ticket offers it, and then the chat that it opens. */
export function GoingAction({ partyId }: { partyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: party } = useParty(partyId);
  const rsvp = useRsvp(partyId);
  if (party?.status !== 'published') return null;
  return (
    <Footer>
      {canOpenChat(party) ? (
        <Button
          title={t('orders.order.openChat')}
          icon="chatbubbles"
          kind="tinted"
          accent={colors.green}
          onPress={() => navigation.navigate('Chat', { conversationId: party.conversationId })}
        />
      ) : (
        <Button
          title={t('orders.order.going')}
          loading={rsvp.isPending}
          disabled={isOffline}
          onPress={() => rsvp.mutate('going', { onError: showError })}
        />
      )}
    </Footer>
  );
}
