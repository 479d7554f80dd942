import type { Party, PartyInput } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KnownVenue } from '../../queries/local-venues';
import type { StackNavigation } from '../../routes';
import { serverNow } from '../../services/api/server-clock';
import { showToast } from '../../store/slices/overlays';
import { useSession } from '../../store/slices/session';
import { colors } from '../../theme/colors';
import { CARD_GAP } from '../../theme/layout';
import { OffersSection } from '../offers/OffersSection';
import { Button, type ButtonProps } from '../ui/Button';
import { Field } from '../ui/Field';
import { ErrorText } from '../ui/FieldFrame';
import { Footer } from '../ui/Footer';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useDiscardGuard } from '../ui/use-discard-guard';
import { useForm, type Form } from '../ui/use-form';
import { FlyerField } from './FlyerField';
import { HostsSection } from './HostsSection';
import {
  movesParty,
  newPartyValues,
  partySchema,
  partyValuesOf,
  type PartyValues,
} from './party-form';
import { TimesSection } from './TimesSection';
import { useSaveParty } from './use-save-party';
import { VenueField } from './VenueField';

interface PartyEditorProps {
  /** Left out for a new party. */
  party?: Party;
  /** Where a new party starts out. */
  venue?: KnownVenue;
}

export function PartyEditor({ party, venue }: PartyEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const isCreator = useSession(({ userId }) => !party || party.createdBy === userId);
  const isPublished = party?.status === 'published';
  const save = useSaveParty(party, isCreator);
  const [status, setStatus] = useState<PartyInput['status']>('published');
  const [initialValues] = useState(() =>
    party ? partyValuesOf(party) : newPartyValues(venue ?? null, serverNow()),
  );

  const form: Form<PartyValues> = useForm({
    initialValues,
    schema: partySchema,
    async onSubmit() {
      const saved = await save(form.values, status, form.setValues);
      markSaved();
      const outcome = party?.status === 'published' ? 'changed' : status;
      showToast({ message: t(`partyEditor.saved.${outcome}`), tone: 'success' });
      if (party) navigation.goBack();
      else navigation.replace('Party', { partyId: saved.id });
    },
  });
  const markSaved = useDiscardGuard(form.dirty);

  const submitting = (as: PartyInput['status']): Omit<ButtonProps, 'title'> => ({
    loading: form.isSubmitting && status === as,
    disabled: form.isSubmitting,
    style: styles.button,
    onPress() {
      setStatus(as);
      form.submit();
    },
  });
  // A move that was merged in from another host has been told already.
  const isMoving =
    isPublished &&
    [initialValues, partyValuesOf(party)].every((saved) => movesParty(saved, form.values));
  const hasErrors = form.submitCount > 0 && !form.isValid;

  return (
    <Screen
      scroll
      header={<Header title={t(party ? 'partyEditor.editTitle' : 'partyEditor.newTitle')} />}
      footer={
        <Footer>
          <ErrorText message={hasErrors ? t('partyEditor.fixErrors') : form.submitError} />
          {isMoving && (
            <Text variant="meta" color={colors.textSoft}>
              {t('partyEditor.tellsGuests')}
            </Text>
          )}
          <View style={styles.buttons}>
            {!isPublished && (
              <Button
                {...submitting('draft')}
                kind="secondary"
                title={t('partyEditor.saveDraft')}
              />
            )}
            <Button
              {...submitting('published')}
              accent={colors.gold}
              title={t(isPublished ? 'partyEditor.saveChanges' : 'partyEditor.publish')}
            />
          </View>
        </Footer>
      }
    >
      <Field {...form.field('title')} label={t('partyEditor.title')} />
      <VenueField
        value={form.values.venue}
        error={form.errorOf('venue')}
        onChange={(picked) => form.setFieldValue('venue', picked)}
      />
      <TimesSection form={form} />
      <Field {...form.field('description')} multiline label={t('partyEditor.description')} />
      <FlyerField
        value={form.values.flyer}
        onChange={(flyer) => form.setFieldValue('flyer', flyer)}
      />
      <FormikProvider value={form}>
        <OffersSection />
      </FormikProvider>
      {isCreator && <HostsSection form={form} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  button: { flexGrow: 1 },
});
