import { parseDegrees } from '@nightlife/contract/rules/degrees';
import { venueInput, type Venue } from '@nightlife/contract/schemas/venue';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { correctVenue, removeVenue } from '../../queries/moderation';
import { showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ErrorText } from '../ui/FieldFrame';
import { Sheet } from '../ui/Sheet';
import { confirmDiscard } from '../ui/use-discard-guard';
import { useForm } from '../ui/use-form';
import { ModeratorButton } from './ModeratorButton';

function typedDegrees(axis: 'lat' | 'lng'): z.ZodType<number> {
  const rule = venueInput.shape[axis];
  return z
    .string()
    .transform((text) => parseDegrees(text, axis))
    .refine((degrees) => rule.safeParse(degrees).success, {
      error: () => t('moderation.venues.range', { limit: String(rule.maxValue) }),
    });
}

const venueForm = venueInput.extend({
  lat: typedDegrees('lat'),
  lng: typedDegrees('lng'),
});

export function VenueEditor({
  venue,
  onClose,
}: {
  venue: Venue;
  onClose: () => void;
}): ReactElement {
  const { id, name } = venue;
  const form = useForm({
    initialValues: {
      name,
      address: venue.address ?? '',
      category: venue.category ?? '',
      lat: String(venue.lat),
      lng: String(venue.lng),
    },
    schema: venueForm,
    async onSubmit(input) {
      await correctVenue(id, input);
      showToast({ message: t('moderation.venues.saved'), tone: 'success' });
      onClose();
    },
  });
  const close = async (): Promise<void> => {
    if (!form.dirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      visible
      title={t('moderation.venues.correct')}
      onClose={close}
      footer={
        <>
          <ErrorText message={form.submitError} />
          <Button
            accent={colors.staff}
            title={t('common.save')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Field {...form.field('name')} label={t('moderation.venues.name')} />
      <Field {...form.field('address')} label={t('moderation.venues.address')} />
      <Field {...form.field('category')} label={t('moderation.venues.category')} />
      {/* The decimal keypad of an iPhone has no minus sign. */}
      <Field
        {...form.field('lat')}
        label={t('moderation.venues.lat')}
        keyboardType="numbers-and-punctuation"
      />
      <Field
        {...form.field('lng')}
        label={t('moderation.venues.lng')}
        keyboardType="numbers-and-punctuation"
      />
      <ModeratorButton
        kind="danger"
        title={t('moderation.venues.remove')}
        question={{
          title: t('moderation.venues.removeTitle', { name }),
          message: t('moderation.venues.removeMessage'),
        }}
        act={() => removeVenue(id).then(onClose)}
        done={t('moderation.venues.removed', { name })}
      />
    </Sheet>
  );
}
