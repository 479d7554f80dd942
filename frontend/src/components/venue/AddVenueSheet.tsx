import { venueInput, type Venue } from '@nightlife/contract/schemas/venue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddVenue } from '../../queries/venues';
import { readPosition } from '../../services/location/location';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { ChipRow, FilterChip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { ErrorText } from '../ui/FieldFrame';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useForm } from '../ui/use-form';

const CATEGORIES = ['bar', 'nightclub', 'pub', 'music_venue'] as const;
const schema = venueInput.omit({ lat: true, lng: true });

interface AddVenueSheetProps {
  name: string;
  onAdded: (venue: Venue) => void;
  onClose: () => void;
}

export function AddVenueSheet({ name, onAdded, onClose }: AddVenueSheetProps): ReactElement {
  const { t } = useTranslation();
  const addVenue = useAddVenue();
  const form = useForm({
    initialValues: { name, address: '', category: 'bar' },
    schema,
    async onSubmit(details) {
      const position = await readPosition();
      if (!position) throw new Error(t('venue.add.needsPosition'));
      onAdded(await addVenue.mutateAsync({ ...details, lat: position.lat, lng: position.lng }));
    },
  });

  return (
    <Sheet
      visible
      inPlace
      title={t('venue.add.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={form.submitError} />
          <Button title={t('venue.add.submit')} loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Text color={colors.textSoft}>{t('venue.add.explanation')}</Text>
      <Field label={t('venue.add.name')} autoCapitalize="words" {...form.field('name')} />
      <Field label={t('venue.add.address')} autoCapitalize="words" {...form.field('address')} />
      <ChipRow label={t('venue.add.category')}>
        {CATEGORIES.map((category) => (
          <FilterChip
            key={category}
            label={t(`venue.category.${category}`)}
            selected={form.values.category === category}
            onPress={() => void form.setFieldValue('category', category)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
