import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressButton } from '../testing/interactions';
import { renderComponent } from '../testing/renderComponent';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** A button whose sheet contains the same button for the next depth. */
function SheetButton({ depth }: { depth: number }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${depth}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={`Sheet ${depth}`} onClose={() => setIsOpen(false)}>
          <SheetButton depth={depth + 1} />
        </Sheet>
      )}
    </>
  );
}

async function openSheet(depth: number) {
  await pressButton(`Open ${depth}`);
  await screen.findByText(`Sheet ${depth}`);
}

beforeEach(() => renderComponent(<SheetButton depth={1} />));

it('hides the screen behind it from screen readers', async () => {
  await openSheet(1);

  expect(screen.queryByText('Open 1')).toBeNull();
});

it('takes the screen behind it out of the keyboard focus order', async () => {
  const button = screen.getByRole('button', { name: 'Open 1' });

  await openSheet(1);

  expect(button.props).toMatchObject({ accessible: false, tabIndex: -1 });
});

it('hides the sheet behind it', async () => {
  await openSheet(1);

  await openSheet(2);

  expect(screen.queryByText('Sheet 1')).toBeNull();
});

it('restores the screen when it closes', async () => {
  await openSheet(1);

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Open 1' })).toBeVisible();
});
