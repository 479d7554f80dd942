import { MAX_OFFERS_PER_KIND } from '@nightlife/contract/limits';
import { FieldArray, useFormikContext } from 'formik';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerInfo } from '../../queries/server-info';
import { hasOffers } from '../../services/party/has-offers';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { SectionBreak } from '../ui/SectionBreak';
import { OfferFields } from './OfferFields';
import { emptyOffer, type OffersValues } from './offers-form';
import { OffersField } from './OffersField';

/** The tickets and tables of the party editor, kept under `offers` in the surrounding form. */
export function OffersSection(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<{ offers: OffersValues }>();
  const { offers } = values;
  const defaultCurrency = useServerInfo()?.defaultCurrency;
  const isSelling = hasOffers(offers);
  const hasOrders = [...offers.ticketTypes, ...offers.tablePackages].some(({ taken }) => taken > 0);

  // The server's default can come after the first offer was added.
  const suggestCurrency = useEffectEvent((currency: string) => {
    if (!offers.currency) void setFieldValue('offers.currency', currency, false);
  });
  useEffect(() => {
    if (isSelling && defaultCurrency) suggestCurrency(defaultCurrency);
  }, [isSelling, defaultCurrency]);

  return (
    <View style={styles.section}>
      <SectionBreak label={t('orders.editor.title')} accent={colors.gold} />
      {isSelling && (
        <OffersField
          path="currency"
          label={t('orders.editor.currency')}
          hint={t(hasOrders ? 'orders.editor.currencyFixed' : 'orders.editor.currencyHint')}
          readOnly={hasOrders}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
        />
      )}
      {(['ticketTypes', 'tablePackages'] as const).map((list) => (
        <FieldArray key={list} name={`offers.${list}`}>
          {({ push, remove }) => (
            <>
              {offers[list].map((offer, index) => (
                <OfferFields
                  key={offer.key}
                  list={list}
                  index={index}
                  offer={offer}
                  onRemove={() => remove(index)}
                />
              ))}
              <Button
                title={t(`orders.editor.${list}.add`)}
                icon="add"
                kind="tinted"
                accent={colors.gold}
                compact
                disabled={offers[list].length >= MAX_OFFERS_PER_KIND}
                onPress={() => push(emptyOffer())}
              />
            </>
          )}
        </FieldArray>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
