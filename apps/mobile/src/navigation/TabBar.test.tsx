import { screen } from '@testing-library/react-native';

import { setWindowSize, TABLET_LANDSCAPE_SIZE } from '../testing/device';
import { buildContribution } from '../testing/factories/contribution';
import { pressButton, pressText } from '../testing/interactions';
import { mockSuccess } from '../testing/mockApi';
import { renderTab } from '../testing/renderScreen';

const SPLIT_SCREEN_SIZE = { ...TABLET_LANDSCAPE_SIZE, width: 500 };

async function renderDetailPane() {
  const contribution = buildContribution({ title: 'Which boiler?' });
  mockSuccess('get', '/feed/for-you', { items: [contribution] });
  mockSuccess('get', '/contributions/:id', contribution);
  mockSuccess('get', '/contributions/:id/replies', { items: [] });
  setWindowSize(TABLET_LANDSCAPE_SIZE);
  await renderTab(['Discover']);
  await pressText('Which boiler?');
  await screen.findByPlaceholderText(/^Write /);
}

it("hides under a detail pane's composer in split screen", async () => {
  await renderDetailPane();

  setWindowSize(SPLIT_SCREEN_SIZE);

  expect(screen.queryByRole('tab', { name: 'Create' })).toBeNull();
});

it('appears again when the detail pane closes', async () => {
  await renderDetailPane();
  setWindowSize(SPLIT_SCREEN_SIZE);

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Create' })).toBeVisible();
});
