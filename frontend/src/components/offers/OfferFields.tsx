import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { fontScale } from '../../theme/font-scale';
import { space } from '../../theme/layout';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import type { OfferField, OfferList, OfferValues } from './offers-form';
import { OffersField } from './OffersField';

interface OfferFieldsProps {
  list: OfferList;
  index: number;
  offer: OfferValues;
  onRemove: () => void;
}

export function OfferFields({ list, index, offer, onRemove }: OfferFieldsProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`orders.editor.${list}.item`, { number: index + 1 });
  const pathOf = (field: OfferField): string => `${list}[${index}].${field}`;
  return (
    <Panel role="group" aria-label={title}>
      <View style={styles.head}>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        {offer.taken > 0 ? (
          <Chip label={t('orders.editor.taken', { count: offer.taken })} accent={colors.gold} />
        ) : (
          <IconButton
            icon="trash-outline"
            label={t('orders.editor.remove', { title })}
            onPress={onRemove}
          />
        )}
      </View>
      <OffersField
        path={pathOf('name')}
        label={t('orders.editor.name')}
        placeholder={t(`orders.editor.${list}.example`)}
      />
      <View style={styles.pair}>
        <OffersField
          path={pathOf('price')}
          label={t('orders.editor.price')}
          hint={t(`orders.editor.${list}.priceHint`)}
          inputMode="decimal"
          style={styles.half}
        />
        <OffersField
          path={pathOf('quantity')}
          label={t(`orders.editor.${list}.quantity`)}
          inputMode="numeric"
          style={styles.half}
        />
      </View>
      {list === 'tablePackages' && (
        <View style={styles.pair}>
          <OffersField
            path={pathOf('minSpend')}
            label={t('orders.editor.minSpend')}
            hint={t('orders.editor.minSpendHint')}
            inputMode="decimal"
            style={styles.half}
          />
          <OffersField
            path={pathOf('capacity')}
            label={t('orders.editor.capacity')}
            inputMode="numeric"
            style={styles.half}
          />
        </View>
      )}
      <OffersField
        path={pathOf('maxPerPerson')}
        label={t('orders.editor.maxPerPerson')}
        hint={t('orders.editor.maxPerPersonHint')}
        inputMode="numeric"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 130 * fontScale, maxWidth: '100%' },
});
