import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function pressCheckbox(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function pressText(text: string) {
  await userEvent.press(await screen.findByText(text));
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Gives a field focus and selects the range from `start` to `end`. */
export function selectText(label: string, start: number, end = start) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus', { stopPropagation: jest.fn() });
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start, end } } });
}
