import { parseCoordinates } from '@nightlife/contract/rules/degrees';
import { venueInput, type Venue } from '@nightlife/contract/schemas/venue';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAddVenue } from '../../queries/venues';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { ChipRow, FilterChip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { ErrorText, FieldFrame } from '../ui/FieldFrame';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { confirmDiscard } from '../ui/use-discard-guard';
import { useForm } from '../ui/use-form';
import { isMeant, positionHere } from './venue-position';

const CATEGORIES = ['bar', 'nightclub', 'pub', 'music_venue'] as const;
const PLACINGS = ['here', 'coordinates'] as const;

const schema = venueInput
  .omit({ lat: true, lng: true })
  .extend({ placing: z.enum(PLACINGS), coordinates: z.string().transform(parseCoordinates) })
  .refine(({ placing, coordinates }) => placing === 'here' || coordinates !== null, {
    path: ['coordinates'],
    error: () => t('venue.add.badCoordinates'),
  });

interface AddVenueSheetProps {
  name: string;
  /** Someone who is posting with location on is at the venue. A host who plans a party may not be. */
  isThere: boolean;
  onAdded: (venue: Venue) => void;
  onClose: () => void;
}

export function AddVenueSheet({
  name,
  isThere,
  onAdded,
  onClose,
}: AddVenueSheetProps): ReactElement {
  const addVenue = useAddVenue();
  const form = useForm({
    initialValues: {
      name,
      address: '',
      category: 'bar',
      placing: isThere ? 'here' : 'coordinates',
      coordinates: '',
    },
    schema,
    async onSubmit({ placing, coordinates, ...details }) {
      const typed = placing === 'coordinates' ? coordinates : null;
      if (typed && !(await isMeant(typed))) return;
      onAdded(await addVenue.mutateAsync({ ...details, ...(typed ?? (await positionHere())) }));
    },
  });
  const { values } = form;
  const close = async (): Promise<void> => {
    const hasTyped = values.name !== name || values.address !== '' || values.coordinates !== '';
    if (!hasTyped || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      visible
      inPlace
      title={t('venue.add.title')}
      onClose={close}
      footer={
        <>
          <ErrorText message={form.submitError} />
          <Button title={t('venue.add.submit')} loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Text color={colors.textSoft}>{t('venue.add.explanation')}</Text>
      <Field label={t('venue.add.name')} autoCapitalize="words" {...form.field('name')} />
      <FieldFrame label={t('venue.add.where')}>
        <ChipRow label={t('venue.add.where')}>
          {PLACINGS.map((placing) => (
            <FilterChip
              key={placing}
              label={t(`venue.add.placing.${placing}`)}
              selected={values.placing === placing}
              onPress={() => {
                form.setStatus(undefined);
                void form.setFieldValue('placing', placing);
              }}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {values.placing === 'coordinates' && (
        <Field
          label={t('venue.add.coordinates')}
          hint={t('venue.add.coordinatesHint')}
          placeholder="52.5111, 13.4430"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          {...form.field('coordinates')}
        />
      )}
      <Field label={t('venue.add.address')} autoCapitalize="words" {...form.field('address')} />
      <FieldFrame label={t('venue.add.category')}>
        <ChipRow label={t('venue.add.category')}>
          {CATEGORIES.map((category) => (
            <FilterChip
              key={category}
              label={t(`venue.category.${category}`)}
              selected={values.category === category}
              onPress={() => void form.setFieldValue('category', category)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </Sheet>
  );
}
