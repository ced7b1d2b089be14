import { fireEvent, screen } from '@testing-library/react-native';

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Gives a field focus and selects the range from `start` to `end`. */
export function selectText(label: string, start: number, end = start) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus', { stopPropagation: jest.fn() });
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start, end } } });
}
