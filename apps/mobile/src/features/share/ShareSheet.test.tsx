import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import QRCode from 'react-native-qrcode-svg';

import { pressButton } from '../../testing/interactions';
import { renderComponent } from '../../testing/renderComponent';
import { ShareSheet } from './ShareSheet';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

const EXPECTED_URL = 'https://goodturn.example.com/u/tomas_k';

function renderSheet() {
  return renderComponent(<ShareSheet title="Tomas Keller" path="/u/tomas_k" onClose={jest.fn()} />);
}

it("encodes the account's base URL and the path in the QR code", async () => {
  await renderSheet();
  await screen.findByRole('img', { name: `QR code for ${EXPECTED_URL}` });

  expect(screen.UNSAFE_getByType(QRCode).props).toMatchObject({ value: EXPECTED_URL });
});

it('copies the link', async () => {
  await renderSheet();
  await pressButton('Copy link');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(EXPECTED_URL);
});

it("passes the link to the system's share sheet", async () => {
  const { sharing } = await renderSheet();
  await pressButton('Share link');

  expect(sharing.shareLink).toHaveBeenCalledWith('Tomas Keller', EXPECTED_URL);
});

it("reports a failure of the system's share sheet", async () => {
  const { sharing } = await renderSheet();
  sharing.shareLink.mockRejectedValue(new Error('no activity handles the intent'));
  await pressButton('Share link');

  expect(await screen.findByText("That didn't work. Try again.")).toBeOnTheScreen();
});
