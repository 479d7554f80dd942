import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { Button } from './Button';
import { FieldFrame, inputBox, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateFieldProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, or empty. Never a timestamp, so no time zone can shift it. */
  value: string;
  /** Where the picker opens while the value is empty. */
  startAt?: string;
  onChange: (value: string) => void;
}

// The pickers only speak in instants, so every one of them is read and written in UTC.
const FORMATS = {
  date: {
    toInstant: (value: string) => new Date(`${value}T12:00:00Z`),
    toValue: (instant: Date) => instant.toISOString().slice(0, 10),
    display: { year: 'numeric', month: 'short', day: 'numeric' },
  },
  time: {
    toInstant: (value: string) => new Date(`2000-01-01T${value}:00Z`),
    toValue: (instant: Date) => instant.toISOString().slice(11, 16),
    display: { hour: 'numeric', minute: '2-digit' },
  },
} as const;

export function DateField({
  mode,
  value,
  startAt,
  onChange,
  ...frame
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { toInstant, toValue, display } = FORMATS[mode];
  const [draft, setDraft] = useState(() => new Date());
  const [picking, setPicking] = useState(false);
  const shown = value
    ? toInstant(value).toLocaleString(undefined, { ...display, timeZone: 'UTC' })
    : t('common.choose');

  const open = (): void => {
    Keyboard.dismiss();
    const start = value || startAt;
    const instant = start ? toInstant(start) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: instant,
        timeZoneName: 'UTC',
        onValueChange: (_event, picked) => onChange(toValue(picked)),
      });
    } else {
      setDraft(instant);
      setPicking(true);
    }
  };
  const finish = (): void => {
    onChange(toValue(draft));
    setPicking(false);
  };

  return (
    <FieldFrame {...frame}>
      <Touchable
        label={frame.label}
        aria-valuetext={shown}
        onPress={open}
        style={[styles.box, !!frame.error && styles.invalid]}
      >
        <Text variant="input" color={value ? colors.text : colors.textMuted} style={styles.value}>
          {shown}
        </Text>
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={18}
          color={colors.textMuted}
        />
      </Touchable>
      <Sheet
        visible={picking}
        title={frame.label}
        scroll={false}
        onClose={() => setPicking(false)}
        footer={<Button title={t('common.done')} onPress={finish} />}
      >
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant="dark"
          timeZoneName="UTC"
          value={draft}
          onValueChange={(_event, picked) => setDraft(picked)}
          style={styles.wheels}
        />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { ...inputBox, flexDirection: 'row', alignItems: 'center' },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
  wheels: { alignSelf: 'center' },
});
