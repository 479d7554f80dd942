import type { ReactElement } from 'react';
import { colors } from '../../theme/colors';
import { fontScale } from '../../theme/font-scale';
import { typography } from '../../theme/typography';
import type { DateFieldProps } from './DateField';
import { FieldFrame, inputBox } from './FieldFrame';

export function DateField({
  mode,
  value,
  onChange,
  label,
  hint,
  error,
  style,
}: DateFieldProps): ReactElement {
  const { paddingHorizontal, ...box } = inputBox;
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...box,
          boxSizing: 'border-box',
          width: '100%',
          paddingInline: paddingHorizontal,
          borderStyle: 'solid',
          borderColor: error ? colors.error : box.borderColor,
          color: value ? colors.text : colors.textMuted,
          fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
          fontSize: typography.input.fontSize * fontScale,
        }}
      />
    </FieldFrame>
  );
}
