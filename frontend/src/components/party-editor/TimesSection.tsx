import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { fontScale } from '../../theme/font-scale';
import { space } from '../../theme/layout';
import { DateField } from '../ui/DateField';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';
import type { Form } from '../ui/use-form';
import { moveStart } from './move-start';
import type { PartyValues } from './party-form';

const FIELDS = [
  ['startDate', 'date'],
  ['startTime', 'time'],
  ['endDate', 'date'],
  ['endTime', 'time'],
] as const;

export function TimesSection({ form }: { form: Form<PartyValues> }): ReactElement {
  const { t } = useTranslation();
  const { values } = form;

  function change(name: (typeof FIELDS)[number][0], value: string): void {
    const typed = { [name]: value };
    void form.setValues({
      ...values,
      ...(name.startsWith('start') ? moveStart(values, typed) : typed),
    });
  }

  return (
    <View>
      <SectionBreak label={t('partyEditor.when')} accent={colors.gold} />
      <View style={styles.grid}>
        {FIELDS.map(([name, mode]) => (
          <DateField
            key={name}
            mode={mode}
            label={t(`partyEditor.${name}`)}
            value={values[name]}
            error={form.errorOf(name)}
            onChange={(value) => change(name, value)}
            style={styles.cell}
          />
        ))}
      </View>
      <Text variant="meta" color={colors.textMuted}>
        {values.venue
          ? t('partyEditor.venueClockIn', { city: values.venue.city })
          : t('partyEditor.venueClock')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingBottom: space.sm },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * fontScale },
});
