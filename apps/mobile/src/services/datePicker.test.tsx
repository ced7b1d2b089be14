import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../testing/interactions';
import { renderComponent } from '../testing/renderComponent';
import { AndroidPicker, IosPicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const initialDate = new Date('2099-01-01T09:00:00Z');
const selectedDay = new Date('2099-01-24T09:00:00Z');
const selectedTime = new Date('2099-01-24T18:30:00Z');
const props = { title: 'Ends', initialDate, minimumDate: initialDate, onClose: jest.fn() };

function confirmAndroidDialog(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  return act(() => Promise.resolve(openDialog.mock.lastCall?.[0].onValueChange?.(event, date)));
}

it('returns the selected date on iOS after Done', async () => {
  await renderComponent(<IosPicker {...props} />);
  await screen.findByRole('button', { name: 'Done' });

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, selectedTime);
  await pressButton('Done');

  expect(props.onClose.mock.calls).toEqual([[selectedTime]]);
});

it('asks for the time on the selected day on Android', async () => {
  await renderComponent(<AndroidPicker {...props} />);

  await confirmAndroidDialog(selectedDay);
  await confirmAndroidDialog(selectedTime);

  expect(openDialog.mock.lastCall).toMatchObject([{ mode: 'time', value: selectedDay }]);
  expect(props.onClose.mock.calls).toEqual([[selectedTime]]);
});

it('dismisses the Android dialog when its screen unmounts', async () => {
  await renderComponent(<AndroidPicker {...props} />);

  await screen.unmountAsync();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
