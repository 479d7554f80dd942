import { GENDERS, type Gender } from '@nightlife/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, FilterChip } from '../ui/Chip';
import { FieldFrame } from '../ui/FieldFrame';

interface GenderFieldProps {
  value: Gender | null;
  error?: string;
  onChange: (gender: Gender) => void;
}

export function GenderField({ value, error, onChange }: GenderFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('account.form.gender')} error={error}>
      <ChipRow label={t('account.form.gender')}>
        {GENDERS.map((gender) => (
          <FilterChip
            key={gender}
            label={t(`account.form.genders.${gender}`)}
            selected={value === gender}
            onPress={() => onChange(gender)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
