import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { HostPanel } from '../../components/party/HostPanel';
import { HostList } from '../../components/party/HostList';
import { OwnOrders } from '../../components/party/OwnOrders';
import { PartyHero } from '../../components/party/PartyHero';
import { RsvpPanel } from '../../components/party/RsvpPanel';
import { SalesFooter } from '../../components/party/SalesFooter';
import { usePartyOptions } from '../../components/party/use-party-options';
import { VenuePostStrip } from '../../components/party/VenuePostStrip';
import { ReportSheet } from '../../components/report/ReportSheet';
import { Header } from '../../components/ui/Header';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SectionBreak } from '../../components/ui/SectionBreak';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../components/ui/use-now';
import { refreshPartyLists, useParty } from '../../queries/parties';
import type { ScreenProps } from '../../routes';
import { hasStatus } from '../../services/api/api-error';
import { hasOffers } from '../../services/party/has-offers';
import { statusAt } from '../../services/party/party-times';
import { showMenu } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';

export function PartyScreen({ route, navigation }: ScreenProps<'Party'>): ReactElement {
  const { t } = useTranslation();
  const { partyId } = route.params;
  const query = useParty(partyId);
  const party = query.data;
  const [isReporting, setReporting] = useState(false);
  const now = useNow();
  const options = usePartyOptions(partyId, party, () => setReporting(true));

  if (!party || hasStatus(query.error, 404)) {
    return (
      <Screen header={<Header title={t('parties.one')} />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const isSelling = hasOffers(party) && statusAt(party, now) === 'published';
  const more = options.length > 0 && (
    <IconButton
      kind="overPhoto"
      icon="ellipsis-horizontal"
      label={t('common.more')}
      onPress={() => showMenu({ actions: options })}
    />
  );
  return (
    <HeroScreen actions={more} footer={isSelling && <SalesFooter party={party} />}>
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
        <VenuePostStrip venue={party.venue} />
      </View>
      <ReportSheet
        target={isReporting ? { kind: 'party', id: partyId } : null}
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
