import { parseCoordinates } from '@nightlife/contract/rules/degrees';
import type { Position } from '@nightlife/contract/rules/distance';
import { venueInput, type VenueInput } from '@nightlife/contract/schemas/venue';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import type { KnownVenue } from '../../queries/local-venues';
import { addVenue, addVenueForPost, findLikeVenues } from '../../queries/local-venues-adding';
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
import { ROWS_IN_SHEET, VenuePickerRows } from './VenuePickerRows';

const CATEGORIES = ['bar', 'nightclub', 'pub', 'music_venue'] as const;
const PLACINGS = ['here', 'coordinates'] as const;

const schema = venueInput
  .omit({ lat: true, lng: true })
  .extend({
    placing: z.enum(PLACINGS),
    coordinates: z.string().transform(parseCoordinates),
  })
  .refine(({ placing, coordinates }) => placing === 'here' || coordinates !== null, {
    path: ['coordinates'],
    error: () => t('camera.add.badCoordinates'),
  });

interface AddVenueSheetProps {
  name: string;
  /** Where someone who is posting is now. A host who plans a party may not be at the venue. */
  position?: Position | null;
  /** A post can wait for a signal, and the venue with it. */
  isForPost: boolean;
  onAdded: (venue: KnownVenue) => void;
  onClose: () => void;
}

export function AddVenueSheet({
  name,
  position,
  isForPost,
  onAdded,
  onClose,
}: AddVenueSheetProps): ReactElement {
  const [doubt, setDoubt] = useState<{ added: VenueInput; like: KnownVenue[] }>();
  const add = isForPost ? addVenueForPost : addVenue;
  const form = useForm({
    initialValues: {
      name,
      address: '',
      category: 'bar',
      placing: position ? 'here' : 'coordinates',
      coordinates: '',
    },
    schema,
    async onSubmit({ placing, coordinates, ...details }) {
      if (doubt) return onAdded(await add(doubt.added));
      const typed = placing === 'coordinates' ? coordinates : null;
      if (typed && !(await isMeant(typed))) return;
      const added = { ...details, ...(typed ?? (await positionHere(position))) };
      const like = await findLikeVenues(added);
      if (like.length > 0) setDoubt({ added, like });
      else onAdded(await add(added));
    },
  });
  const { values } = form;
  const close = async (): Promise<void> => {
    if (doubt) return setDoubt(undefined);
    const hasTyped = values.name !== name || values.address !== '' || values.coordinates !== '';
    if (!hasTyped || (await confirmDiscard())) onClose();
  };

  const footer = (
    <>
      <ErrorText message={form.submitError} />
      <Button
        kind={doubt ? 'secondary' : 'primary'}
        title={t(doubt ? 'camera.add.like.addAnyway' : 'camera.add.submit')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  if (doubt) {
    return (
      <Sheet visible inPlace title={t('camera.add.like.title')} onClose={close} footer={footer}>
        <Text color={colors.textSoft}>
          {t('camera.add.like.message', { name: doubt.added.name })}
        </Text>
        <View style={ROWS_IN_SHEET}>
          <VenuePickerRows venues={doubt.like} from={doubt.added} onPick={onAdded} />
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet visible inPlace title={t('camera.add.title')} onClose={close} footer={footer}>
      <Text color={colors.textSoft}>{t('camera.add.explanation')}</Text>
      <Field label={t('camera.add.name')} autoCapitalize="words" {...form.field('name')} />
      <FieldFrame label={t('camera.add.where')}>
        <ChipRow label={t('camera.add.where')}>
          {PLACINGS.map((placing) => (
            <FilterChip
              key={placing}
              label={t(`camera.add.placing.${placing}`)}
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
          label={t('camera.add.coordinates')}
          hint={t('camera.add.coordinatesHint')}
          placeholder="52.5111, 13.4430"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          {...form.field('coordinates')}
        />
      )}
      <Field label={t('camera.add.address')} autoCapitalize="words" {...form.field('address')} />
      <FieldFrame label={t('camera.add.category')}>
        <ChipRow label={t('camera.add.category')}>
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
