import type { Party } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHosting } from '../../queries/parties';
import { hasOffers } from '../../services/party/has-offers';
import { showError } from '../../store/slices/overlays';
import { useSession } from '../../store/slices/session';
import { colors } from '../../theme/colors';
import { CARD_GAP } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** A host's tools, or the invitation to become one. Guests see nothing. */
export function HostPanel({ party }: { party: Party }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewerId = useSession((session) => session.userId);
  const hosting = useHosting(party.id);
  const { id: partyId, status } = party;
  const invitation = party.hosts.find(
    ({ person, accepted }) => person.id === viewerId && !accepted,
  );
  const gold = { accent: colors.gold, compact: true, style: styles.button };

  if (invitation) {
    const answering = (accept: boolean): { loading: boolean; onPress: () => void } => ({
      loading: hosting.isPending && hosting.variables === accept,
      onPress: () => hosting.mutate(accept, { onError: showError }),
    });
    return (
      <Panel accent={colors.gold}>
        <Text variant="cardTitle">
          {t('parties.host.invitation', { role: t(`common.role.${invitation.role}`) })}
        </Text>
        <View style={styles.buttons}>
          <Button {...gold} {...answering(true)} title={t('parties.host.accept')} />
          <Button
            {...gold}
            {...answering(false)}
            kind="secondary"
            title={t('parties.host.decline')}
          />
        </View>
      </Panel>
    );
  }

  if (!party.myRole) return null;
  return (
    <>
      <View style={styles.buttons}>
        {(status === 'draft' || status === 'published') && (
          <Button
            {...gold}
            kind="tinted"
            icon="create-outline"
            title={t('parties.host.edit')}
            onPress={() => navigation.navigate('EditParty', { partyId })}
          />
        )}
        <Button
          {...gold}
          kind="tinted"
          icon="list-outline"
          title={t('parties.host.reservations')}
          onPress={() => navigation.navigate('Reservations', { partyId })}
        />
        {status === 'published' && hasOffers(party) && (
          <Button
            {...gold}
            kind="tinted"
            icon="scan"
            title={t('door.title')}
            onPress={() => navigation.navigate('Door', { partyId })}
          />
        )}
      </View>
      {party.awaitingHostApproval && (
        <Text variant="meta" color={colors.goldMuted}>
          {t('parties.host.awaitingApproval')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  button: { flexGrow: 1 },
});
