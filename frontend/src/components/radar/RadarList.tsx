import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { handleOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER } from '../../theme/layout';
import { RelatedPersonRow } from '../people/RelatedPersonRow';
import { Button } from '../ui/Button';
import { ListCell } from '../ui/ListCell';
import { Panel } from '../ui/Panel';
import { useBottomClearance } from '../ui/Screen';
import { SectionBreak } from '../ui/SectionBreak';
import { FriendRow } from './FriendRow';
import type { RadarRow } from './radar-rows';
import { FriendsAtParty, FriendsAtVenue } from './TonightCards';
import { VenueRow } from './VenueRow';

const ACCENTS = {
  incoming: colors.pink,
  out: colors.green,
  venues: colors.orange,
  going: colors.purple,
  friends: colors.cyan,
  requested: colors.textMuted,
};

function RowContent({ row, now }: { row: RadarRow; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (row.type) {
    case 'heading':
      return (
        <SectionBreak label={t(`radar.sections.${row.section}`)} accent={ACCENTS[row.section]} />
      );
    case 'atVenue':
      return <FriendsAtVenue row={row} now={now} />;
    case 'atParty':
      return <FriendsAtParty row={row} now={now} />;
    case 'allRequests':
      return (
        <Button
          compact
          kind="secondary"
          title={t('radar.requests.all', { count: row.count })}
          onPress={() => navigation.navigate('FriendRequests')}
        />
      );
    case 'request':
      return <RelatedPersonRow person={row.person} />;
    case 'friend':
      return (
        <Panel flush>
          <FriendRow
            friend={row.friend}
            subtitle={handleOf(row.friend.person)}
            surface={colors.panel}
          />
        </Panel>
      );
    case 'venue':
      return <VenueRow entry={row.entry} />;
  }
}

interface RadarListProps {
  rows: RadarRow[];
  now: number;
  empty: ReactElement;
  footer: ReactElement;
}

export function RadarList({ rows, now, empty, footer }: RadarListProps): ReactElement {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      CellRendererComponent={ListCell}
      getItemType={(row) => row.type}
      // The key stops a recycled row from showing up half swiped.
      renderItem={({ item }) => (
        <View key={item.key} style={item.type !== 'heading' && styles.card}>
          <RowContent row={item} now={now} />
        </View>
      )}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: useBottomClearance() }}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: CARD_GAP } });
