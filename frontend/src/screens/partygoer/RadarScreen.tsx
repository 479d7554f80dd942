import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { agedRadar, radarRows } from '../../components/radar/radar-rows';
import { RadarList } from '../../components/radar/RadarList';
import { RadarSearch } from '../../components/radar/RadarSearch';
import { IsEditingRadar } from '../../components/radar/RowControl';
import { SuggestedPeople } from '../../components/radar/SuggestedPeople';
import { SuggestedVenues } from '../../components/radar/SuggestedVenues';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useDebounced } from '../../components/ui/use-debounced';
import { useNow } from '../../components/ui/use-now';
import { useLiveRadar } from '../../queries/radar';
import { useRadarEdits } from '../../queries/radar-edits';
import type { ScreenProps } from '../../routes';
import { showRadar } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER, isTextLarge, space } from '../../theme/layout';

/** A Radar with this many venues needs no more suggestions. */
const ENOUGH_VENUES = 5;

export function RadarScreen({ navigation }: ScreenProps<'Radar'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isEditing, setEditing] = useState(false);
  const search = useDebounced(text.trim());
  const now = useNow();
  const query = useLiveRadar(useIsFocused());
  const edited = useRadarEdits();
  const radar = useMemo(
    () => query.data && agedRadar(edited(query.data), now),
    [query.data, edited, now],
  );
  const outCount = radar?.friends.filter((friend) => friend.outAt).length ?? 0;
  const canEdit = !!radar && radar.friends.length + radar.venues.length > 0;
  const showLink = (): void => navigation.navigate('MyLink');

  const showPosts = (): void => {
    showRadar(true);
    navigation.popTo('Tabs', { screen: 'Feed' });
  };

  return (
    <GestureHandlerRootView>
      <Screen
        header={
          <Header
            title={t('radar.title')}
            subtitle={outCount > 0 ? t('radar.outCount', { count: outCount }) : t('radar.subtitle')}
            actions={
              <>
                <IconButton
                  icon="images-outline"
                  label={t('radar.showPosts')}
                  onPress={showPosts}
                />
                {canEdit && (
                  <Button
                    compact
                    kind={isEditing ? 'tinted' : 'secondary'}
                    title={t(isEditing ? 'radar.done' : 'radar.edit')}
                    onPress={() => setEditing(!isEditing)}
                  />
                )}
              </>
            }
          />
        }
      >
        <OfflineBanner />
        <View style={styles.search}>
          <View style={styles.field}>
            <SearchField label={t('radar.search')} value={text} onChangeText={setText} />
          </View>
          {!isTextLarge && (
            <IconButton icon="qr-code-outline" label={t('profile.link.title')} onPress={showLink} />
          )}
        </View>
        {text && search ? (
          <RadarSearch text={search} />
        ) : (
          <QueryState query={{ data: radar, error: query.error, refetch: query.refetch }}>
            {(current) => (
              <IsEditingRadar value={isEditing}>
                <RadarList
                  rows={radarRows(current, now)}
                  now={now}
                  empty={
                    <EmptyState
                      icon="radio-outline"
                      accent={colors.pink}
                      title={t('radar.empty.title')}
                      message={t('radar.empty.message')}
                      action={{
                        title: t('radar.invite.title'),
                        icon: 'qr-code-outline',
                        onPress: showLink,
                      }}
                    />
                  }
                  footer={
                    <View style={styles.suggestions}>
                      <SuggestedPeople asked={current.requested} />
                      {current.venues.length < ENOUGH_VENUES && (
                        <SuggestedVenues followed={current.venues} />
                      )}
                    </View>
                  }
                />
              </IsEditingRadar>
            )}
          </QueryState>
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: space.sm,
  },
  field: { flex: 1 },
  suggestions: { gap: CARD_GAP },
});
