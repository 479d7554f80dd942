import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { chooseList, FEED_LISTS, useFinder } from '../../store/slices/finder';
import { showRadar, useView } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { GUTTER } from '../../theme/layout';
import { ScopePills } from './ScopePills';
import { Pill, Segments } from './Segments';

/** Posts or Places, Local or Global, and My Radar. With large text it scrolls sideways. */
export function ViewBar(): ReactElement {
  const { t } = useTranslation();
  const list = useFinder((finder) => finder.list);
  const radar = useView((view) => view.radar);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.choices}
    >
      <Segments
        label={t('feed.list.label')}
        options={FEED_LISTS}
        labelOf={(option) => t(`feed.list.${option}`)}
        chosen={list}
        accent={colors.text}
        onChoose={chooseList}
      />
      <ScopePills />
      <Pill
        accent={colors.green}
        label={t('feed.radar')}
        selected={radar}
        onPress={() => showRadar(!radar)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  choices: { flexGrow: 1, justifyContent: 'space-between', gap: 6, paddingHorizontal: GUTTER },
});
