import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { AccessibilityInfo } from 'react-native';

import {
  PHONE_LANDSCAPE_SIZE,
  PHONE_SIZE,
  setWindowSize,
  TABLET_PORTRAIT_SIZE,
} from '../testing/device';
import { buildUser } from '../testing/factories/user';
import { pressButton } from '../testing/interactions';
import { createErrorResponse, mockError, mockRoute, mockSuccess } from '../testing/mockApi';
import { renderComponent } from '../testing/renderComponent';
import { renderScreen } from '../testing/renderScreen';
import { ChatList } from './ChatList';
import { ListRow, SwitchRow } from './ListRow';
import { Text } from './Text';
import { TextField } from './TextField';

function waitForAnnouncement(message: string) {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  return waitFor(() => expect(announceSpy).toHaveBeenCalledWith(message));
}

describe('PagedList', () => {
  /** The height that nativeMocks.ts gives every row. */
  const ROW_HEIGHT = 100;

  const buildUsers = (count: number) =>
    Array.from({ length: count }, (_, index) => buildUser({ displayName: `Person ${index}` }));
  const createLastPage = () =>
    HttpResponse.json({ items: [buildUser({ displayName: 'Last person' })] });
  const createFailure = () => createErrorResponse(500, 'internal_error');

  function mockPages(firstPageSize: number, createSecondPage: () => Response | Promise<Response>) {
    const firstPage = { items: buildUsers(firstPageSize), nextCursor: 'second' };
    return mockRoute('get', '/me/blocked', ({ url }) =>
      url.searchParams.has('cursor') ? createSecondPage() : HttpResponse.json(firstPage),
    );
  }

  async function renderList() {
    const app = await renderScreen(['BlockedPeople']);
    await screen.findByText('Person 0');
    return app;
  }

  function scrollToRow(index: number) {
    fireEvent.scroll(screen.getByTestId('paged-list'), {
      nativeEvent: { contentOffset: { x: 0, y: index * ROW_HEIGHT } },
    });
  }

  it('loads the next page near the end', async () => {
    mockPages(30, createLastPage);
    await renderList();

    scrollToRow(24);

    expect(await screen.findByText('Last person')).toBeOnTheScreen();
  });

  it('shows progress while the next page loads', async () => {
    mockPages(1, () => new Promise(() => undefined));

    await renderList();

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('keeps its rows if the next page fails', async () => {
    mockPages(1, createFailure);

    await renderList();
    await screen.findByText("Couldn't load more.");

    expect(screen.getByText('Person 0')).toBeOnTheScreen();
  });

  it('announces a failure of the first page', async () => {
    mockError('get', '/me/blocked', 500, 'internal_error');

    await renderScreen(['BlockedPeople']);

    await waitForAnnouncement("This didn't load");
  });

  it('announces a failure of the next page', async () => {
    mockPages(1, createFailure);

    await renderList();

    await waitForAnnouncement("Couldn't load more.");
  });

  it('loads a failed page on Retry', async () => {
    mockPages(1, jest.fn<Response, []>(createLastPage).mockImplementationOnce(createFailure));
    await renderList();

    await pressButton('Retry');

    expect(await screen.findByText('Last person')).toBeOnTheScreen();
  });

  it('loads the next page after a reconnect if the end was reached offline', async () => {
    const requests = mockPages(30, createLastPage);
    const { setOffline } = await renderList();
    setOffline(true);
    scrollToRow(24);

    setOffline(false);

    await waitFor(() => expect(requests.at(-1)?.url.search).toBe('?cursor=second'));
  });

  it('mounts fewer than 40 of 1,000 rows while scrolling', async () => {
    mockSuccess('get', '/me/blocked', { items: buildUsers(1000) });
    await renderList();

    for (const index of [5, 10, 250, 500, 750, 990]) {
      scrollToRow(index);
      await screen.findByText(`Person ${index + 5}`);
      expect(screen.getAllByText(/^Person /).length).toBeLessThan(40);
    }
  });
});

describe('ChatList', () => {
  const VIEWPORT_HEIGHT = 400;
  const queryJumpButton = () => screen.queryByRole('button', { name: /Jump to the latest/ });

  function emitScroll(offset: number, contentHeight: number) {
    fireEvent.scroll(screen.getByTestId('chat-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { height: contentHeight },
        layoutMeasurement: { height: VIEWPORT_HEIGHT },
      },
    });
  }

  beforeEach(async () => {
    await renderComponent(<ChatList rows={[{ id: 'first' }]} renderItem={() => null} />);
    fireEvent(screen.getByTestId('chat-list'), 'layout', {
      nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
    });
    emitScroll(600, 1000);
  });

  it('offers a jump to the latest row after a scroll up', () => {
    emitScroll(200, 1000);

    expect(queryJumpButton()).toBeVisible();
  });

  it('does not treat a resize as a scroll up', () => {
    emitScroll(200, 800);

    expect(queryJumpButton()).toBeNull();
  });

  it('removes the jump button once the rows fit', () => {
    emitScroll(200, 1000);

    fireEvent(screen.getByTestId('chat-list'), 'contentSizeChange', 390, VIEWPORT_HEIGHT);

    expect(queryJumpButton()).toBeNull();
  });
});

describe('FormScreen', () => {
  const queryScrollingButton = () =>
    within(screen.getByTestId('form-fields')).queryByRole('button', { name: 'Send me a code' });

  it('pins the submit button in portrait', async () => {
    await renderScreen(['ChangeEmail']);

    expect(queryScrollingButton()).toBeNull();
  });

  it('puts the submit button below a single field on a tablet', async () => {
    setWindowSize(TABLET_PORTRAIT_SIZE);

    await renderScreen(['ChangeEmail']);

    expect(queryScrollingButton()).toBeVisible();
  });

  it('scrolls the submit button with the fields on a phone in landscape', async () => {
    setWindowSize(PHONE_LANDSCAPE_SIZE);

    await renderScreen(['ChangeEmail']);

    expect(queryScrollingButton()).toBeVisible();
  });
});

describe('accessibility', () => {
  it("reads a field's error with the field", async () => {
    await renderComponent(<TextField label="Handle" hint="3 to 20 letters" error="Handle taken" />);

    expect(screen.getByLabelText('Handle')).toHaveProp('accessibilityHint', 'Handle taken');
  });

  it('toggles a switch when its label is pressed', async () => {
    const onChange = jest.fn();
    await renderComponent(<SwitchRow title="Replies" value={false} onChange={onChange} />);

    fireEvent.press(screen.getByText('Replies'));

    expect(onChange).toHaveBeenCalledWith(true);
  });

  it("gives a row's title twice the lines at 200% text size", async () => {
    setWindowSize(PHONE_SIZE, 2);

    await renderComponent(<ListRow title="Payment records stay" />);

    expect(screen.getByText('Payment records stay')).toHaveProp('numberOfLines', 4);
  });

  it('scales a headline to at most 200%', async () => {
    await renderComponent(<Text variant="display">Privacy</Text>);

    expect(screen.getByText('Privacy')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  it("closes a dialog on VoiceOver's escape gesture", async () => {
    await renderScreen(['Settings']);
    await pressButton('Sign out');

    fireEvent(screen.getByTestId('confirm-dialog'), 'accessibilityEscape');

    await waitFor(() => expect(screen.queryByTestId('confirm-dialog')).not.toBeOnTheScreen());
  });
});

describe('ErrorBoundary', () => {
  const Content = jest.fn<React.ReactNode, []>();
  let consoleSpy: jest.SpiedFunction<typeof console.error>;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    Content.mockImplementation(() => {
      throw new Error('render failed');
    });
  });
  afterEach(() => consoleSpy.mockRestore());

  it('replaces a tree that throws', async () => {
    await renderComponent(<Content />);

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  it('mounts the tree again on Retry', async () => {
    await renderComponent(<Content />);
    Content.mockReturnValue(<Text>Recovered</Text>);

    await pressButton('Retry');

    expect(screen.getByText('Recovered')).toBeVisible();
  });
});
