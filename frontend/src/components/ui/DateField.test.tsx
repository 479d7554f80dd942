import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './DateField';

/** Opens the platform's picker, and gives its props with the means to choose an instant. */
function openPicker(label: string) {
  fireEvent.press(screen.getByRole('button', { name: label }));
  if (Platform.OS === 'android') {
    const options = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0] as any;
    return { ...options, choose: (instant: Date) => options.onValueChange({}, instant) };
  }
  const wheels = screen.UNSAFE_getByType('DateTimePicker' as any);
  return {
    ...wheels.props,
    choose(instant: Date) {
      fireEvent(wheels, 'valueChange', {}, instant);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
  };
}

it.each(['00:00', '12:00', '23:59'])('keeps the picked day when the picker answers %s', (time) => {
  const onChange = jest.fn();
  render(
    <DateField mode="date" label="Birth date" value="" startAt="2000-01-01" onChange={onChange} />,
  );

  const picker = openPicker('Birth date');
  expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T12:00Z') });
  picker.choose(new Date(`2008-06-15T${time}Z`));

  expect(onChange.mock.calls).toEqual([['2008-06-15']]);
});

it('reads and writes a time as it is on the wall', () => {
  const onChange = jest.fn();
  render(<DateField mode="time" label="Start" value="23:00" onChange={onChange} />);
  expect(screen.getByText(/11:00\sPM|23:00/)).toBeOnTheScreen();

  openPicker('Start').choose(new Date('2000-01-01T04:30Z'));

  expect(onChange).toHaveBeenCalledWith('04:30');
});
