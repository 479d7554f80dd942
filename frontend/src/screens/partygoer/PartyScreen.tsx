import type { Party } from '@nightlife/contract/schemas/party';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { HostPanel } from '../../components/party/HostPanel';
import { HostList } from '../../components/party/HostList';
import { OwnOrders } from '../../components/party/OwnOrders';
import { PartyHero } from '../../components/party/PartyHero';
import { LivePosts, PostsOfTheNight } from '../../components/party/PartyPosts';
import { RsvpPanel } from '../../components/party/RsvpPanel';
import { SalesFooter } from '../../components/party/SalesFooter';
import { usePartyOptions } from '../../components/party/use-party-options';
import { ReportSheet } from '../../components/report/ReportSheet';
import { ShareButton } from '../../components/share/ShareButton';
import { Header } from '../../components/ui/Header';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SectionBreak } from '../../components/ui/SectionBreak';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../components/ui/use-now';
import { useParty } from '../../queries/parties';
import { refreshPartyLists } from '../../queries/party-lists';
import type { ScreenProps } from '../../routes';
import { hasStatus } from '../../services/api/api-error';
import { hasOffers } from '../../services/party/has-offers';
import { statusAt } from '../../services/party/party-times';
import { showMenu } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';

export function PartyScreen({ route }: ScreenProps<'Party'>): ReactElement {
  const { t } = useTranslation();
  const query = useParty(route.params.partyId, useIsFocused());
  if (query.data && !hasStatus(query.error, 404)) {
    return <PartyPage key={query.data.id} party={query.data} />;
  }
  return (
    <Screen header={<Header title={t('parties.one')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function PartyPage({ party }: { party: Party }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: partyId, title, flyerKey } = party;
  const [isReporting, setReporting] = useState(false);
  const status = statusAt(party, useNow());
  const options = usePartyOptions(party, () => setReporting(true));
  const isPublic = (status === 'published' || status === 'ended') && !party.isOnHold;
  const isSelling = isPublic && status === 'published' && hasOffers(party);

  const actions = (
    <>
      {isPublic && <ShareButton overPhoto subject={{ kind: 'party', id: partyId, title }} />}
      <IconButton
        kind="overPhoto"
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => showMenu({ actions: options })}
      />
    </>
  );
  return (
    <HeroScreen actions={actions} footer={isSelling && <SalesFooter party={party} />}>
      <PartyHero party={party} />
      <OfflineBanner />
      <View style={styles.sections}>
        <OwnOrders partyId={partyId} />
        <HostPanel party={party} />
        <RsvpPanel party={party} />
        {party.description ? (
          <View>
            <SectionBreak label={t('parties.about')} />
            <Text selectable color={colors.textSoft}>
              {party.description}
            </Text>
          </View>
        ) : null}
        <HostList hosts={party.hosts} />
        {status === 'ended' ? (
          <PostsOfTheNight partyId={partyId} />
        ) : (
          <LivePosts venue={party.venue} />
        )}
      </View>
      <ReportSheet
        target={isReporting ? { kind: 'party', id: partyId, hasPhoto: flyerKey !== null } : null}
        onClose={() => setReporting(false)}
        onReported={() => {
          void refreshPartyLists();
          navigation.goBack();
        }}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.lg, paddingHorizontal: GUTTER } });
