import { PARTY_RANGES, type PartyRange } from '@nightlife/contract/enums';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NeedsCity } from '../../components/feed/NeedsCity';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { ScopePills } from '../../components/feed/ScopePills';
import { HostedParties, UpcomingParties } from '../../components/party/PartyLists';
import { ChipRow, FilterChip } from '../../components/ui/Chip';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useArea } from '../../queries/area';
import { useHostedParties, useLivePartyLists } from '../../queries/party-lists';
import { useView } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';

export function PartiesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [list, setList] = useState<PartyRange | 'hosted'>('today');
  const hasArea = useArea().query !== null;
  const city = useView((view) => view.scope === 'local' && view.city?.name);
  const hosted = useHostedParties().data ?? [];
  const create = (): void => navigation.navigate('EditParty');
  useLivePartyLists(useIsFocused());

  return (
    <Screen
      header={
        <Header
          large
          title={t('parties.title')}
          subtitle={city ? t('parties.around', { city }) : t('parties.subtitle')}
          actions={
            <IconButton
              icon="add"
              color={colors.gold}
              label={t('parties.create')}
              onPress={create}
            />
          }
        />
      }
    >
      <OfflineBanner />
      <View style={styles.filters}>
        <ChipRow label={t('parties.lists.label')}>
          {PARTY_RANGES.map((range) => (
            <FilterChip
              key={range}
              label={t(`parties.lists.${range}`)}
              selected={list === range}
              onPress={() => setList(range)}
            />
          ))}
          {(hosted.length > 0 || list === 'hosted') && (
            <FilterChip
              accent={colors.gold}
              label={t('parties.lists.hosted')}
              count={hosted.filter(({ invited }) => invited).length}
              selected={list === 'hosted'}
              onPress={() => setList('hosted')}
            />
          )}
        </ChipRow>
        {list !== 'hosted' && <ScopePills />}
      </View>
      {list === 'hosted' ? (
        <HostedParties onAction={create} />
      ) : hasArea ? (
        <UpcomingParties
          key={list}
          range={list}
          onAction={list === 'today' ? () => setList('week') : create}
        />
      ) : (
        <NeedsCity />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: space.xs,
  },
});
