import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { chooseScope } from '../../store/slices/view';
import { colors, tint } from '../../theme/colors';
import { GUTTER, radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function RadarElsewhereNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Text variant="meta" color={colors.textSoft} style={styles.noteText}>
        {t('feed.radarElsewhere')}
      </Text>
      <Button
        compact
        kind="plain"
        accent={colors.green}
        title={t('feed.showGlobal')}
        onPress={() => chooseScope('global')}
      />
    </View>
  );
}

interface NextPageProps {
  title: string;
  isFetching: boolean;
  onLoad: () => void;
}

/** Below the last row: more on its way, or a button for more that did not come. */
export function NextPage({ title, isFetching, onLoad }: NextPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.end}>
      {isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.pink} />
      ) : (
        <Button compact kind="secondary" title={title} onPress={onLoad} />
      )}
    </View>
  );
}

export interface Refreshing {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Not a component: Android clones this element, and puts the list inside it. */
export function pullToRefresh({
  isRefreshing,
  onRefresh,
}: Refreshing): ReactElement<RefreshControlProps> {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.pink}
      colors={[colors.pink]}
      progressBackgroundColor={colors.panel}
    />
  );
}

const styles = StyleSheet.create({
  note: {
    ...tint(colors.green),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    paddingLeft: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  noteText: { flexGrow: 1, flexBasis: 140, paddingVertical: space.sm },
  end: { minHeight: 64, justifyContent: 'center', paddingHorizontal: GUTTER },
});
