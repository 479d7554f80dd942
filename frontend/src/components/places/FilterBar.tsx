import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOutlook } from '../../queries/feed-view';
import { clearFilters } from '../../store/slices/finder';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { filterChoices } from './filter-choices';
import { FilterPill, FilterSheet } from './FilterSheet';

/** These are one tap away. The sheet has the rest. */
const AT_HAND = ['notPacked', '1500', 'techno', 'house', 'hip_hop', 'chill', 'wild'];

/** The most wanted filters, every filter that is on, and the way to all the others. */
export function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  // What the sheet left on leads the bar. A tap on the bar itself moves nothing.
  const [leadingIds, setLeadingIds] = useState<string[]>([]);
  const choices = Object.values(filterChoices(useOutlook())).flat();
  const onIds = choices.filter(({ isOn }) => isOn).map(({ id }) => id);
  const shown = [...new Set([...leadingIds, ...AT_HAND, ...onIds])].flatMap(
    (id) => choices.find((choice) => choice.id === id) ?? [],
  );
  const count = onIds.length;

  return (
    <View role="group" aria-label={t('feed.filters.title')} style={styles.bar}>
      <IconButton
        kind="plain"
        icon="options-outline"
        color={count > 0 ? colors.purple : colors.text}
        count={count}
        label={count > 0 ? t('feed.filters.open', { count }) : t('feed.filters.title')}
        onPress={() => setChoosing(true)}
      />
      <ScrollView
        key={leadingIds.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        {shown.map((choice) => (
          <FilterPill key={choice.id} choice={choice} />
        ))}
      </ScrollView>
      {count > 0 && (
        <Touchable
          label={t('feed.filters.clearAll')}
          haptic="light"
          onPress={clearFilters}
          style={styles.clear}
        >
          <Text variant="strong" color={colors.purple} maxFontSizeMultiplier={1.3}>
            {t('feed.filters.clear')}
          </Text>
        </Touchable>
      )}
      {isChoosing && (
        <FilterSheet
          onClose={() => {
            setChoosing(false);
            setLeadingIds(onIds);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  pills: { gap: 6, paddingRight: space.lg },
  clear: { justifyContent: 'center', paddingLeft: space.md, paddingRight: space.lg },
});
