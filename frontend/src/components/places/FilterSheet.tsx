import { FILTER_NAMES } from '@nightlife/contract/rules/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOutlook } from '../../queries/feed-view';
import { changeFilters, clearFilters, hasFilters } from '../../store/slices/finder';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Pill } from '../feed/Segments';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { filterChoices, type FilterChoice } from './filter-choices';

/** Every filter. A choice applies at once, to the list behind the sheet. */
export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const outlook = useOutlook();
  const choices = filterChoices(outlook);
  const city = outlook.area.origin?.cityName;

  const footer = (
    <View style={styles.footer}>
      <Button
        kind="secondary"
        title={t('feed.filters.clear')}
        disabled={!hasFilters(outlook.filters)}
        onPress={clearFilters}
        style={styles.clear}
      />
      <Button title={t('common.done')} onPress={onClose} style={styles.done} />
    </View>
  );
  return (
    <Sheet visible title={t('feed.filters.title')} onClose={onClose} footer={footer}>
      {FILTER_NAMES.filter((name) => choices[name].length > 0).map((name) => (
        <View key={name} role="group" aria-label={t(`feed.filters.name.${name}`)}>
          <Text variant="label" color={colors.textMuted}>
            {t(`feed.filters.name.${name}`)}
          </Text>
          <ChipRow style={styles.choices}>
            {choices[name].map((choice) => (
              <FilterPill key={choice.id} choice={choice} />
            ))}
          </ChipRow>
        </View>
      ))}
      {city && (
        <Text variant="meta" color={colors.textMuted}>
          {t('feed.filters.fromCentre', { city })}
        </Text>
      )}
    </Sheet>
  );
}

export function FilterPill({ choice }: { choice: FilterChoice }): ReactElement {
  return (
    <Pill
      label={choice.label}
      accent={colors.purple}
      selected={choice.isOn}
      onPress={() => changeFilters(choice.toggled)}
    />
  );
}

const styles = StyleSheet.create({
  choices: { rowGap: 0 },
  footer: { flexDirection: 'row', gap: space.sm },
  clear: { flexGrow: 1 },
  done: { flexGrow: 3 },
});
