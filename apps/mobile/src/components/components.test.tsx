import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildUser } from '../testing/factories/user';
import { pressButton } from '../testing/interactions';
import { createErrorResponse, mockRoute, mockSuccess } from '../testing/mockApi';
import { renderComponent } from '../testing/renderComponent';
import { renderScreen } from '../testing/renderScreen';
import { Text } from './Text';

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
