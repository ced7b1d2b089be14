import { screen, userEvent, within } from '@testing-library/react-native';

/** Presses a button of the open ConfirmDialog. */
export async function pressDialogButton(name: string) {
  const dialog = await screen.findByTestId('confirm-dialog');
  await userEvent.press(within(dialog).getByRole('button', { name }));
}
