import { act, screen, userEvent } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { Linking } from 'react-native';

import { endSession, startSession } from '../store/session';
import { expireSession, setPasskeyOfferPending, updateAccount } from '../store/sessionSlice';
import type { AppStore } from '../store/types';
import { buildContribution } from '../testing/factories/contribution';
import { buildProfile } from '../testing/factories/profile';
import { buildAccount } from '../testing/factories/user';
import { receiveUrl } from '../testing/links';
import { mockRoute, mockSuccess } from '../testing/mockApi';
import { renderApp } from '../testing/renderScreen';
import { parseSharedLink } from './linking';

const LINKED_TITLE = 'Is a heat pump worth it?';
const OTHER_TITLE = 'Which glue suits oak?';
const linkedQuestion = buildContribution({ title: LINKED_TITLE });
const otherQuestion = buildContribution({ title: OTHER_TITLE });
const LINK = `https://goodturn.example.com/c/${linkedQuestion.id}`;
const OTHER_LINK = `goodturn://c/${otherQuestion.id}`;

const SHARED_LINKS = [
  { form: 'goodturn://c/ID', url: `goodturn://c/${linkedQuestion.id}`, text: LINKED_TITLE },
  { form: 'https://HOST/c/ID', url: LINK, text: LINKED_TITLE },
  { form: 'goodturn://u/HANDLE', url: 'goodturn://u/maya_o', text: 'Solar installer' },
  {
    form: 'https://HOST/u/HANDLE',
    url: 'https://goodturn.example.com/u/Maya_O/',
    text: 'Solar installer',
  },
];

function setInitialUrl(url: string | null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
}

async function signInAccount(store: AppStore, account = buildAccount()) {
  mockRoute('get', '/me', () => HttpResponse.json(store.getState().session.account));
  await act(() => store.dispatch(startSession({ token: 'test-token', account })));
}

async function signUpAndOnboard(store: AppStore) {
  await signInAccount(store, buildAccount({ isOnboarded: false }));
  act(() => {
    store.dispatch(setPasskeyOfferPending(true));
    store.dispatch(updateAccount(buildAccount()));
  });
  act(() => {
    store.dispatch(setPasskeyOfferPending(false));
  });
}

async function pressBackFrom(title: string) {
  await screen.findByText(title);
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
}

const findDiscoverTab = () => screen.findByRole('tab', { name: 'Discover' });

beforeEach(() => {
  setInitialUrl(null);
  for (const question of [linkedQuestion, otherQuestion]) {
    mockSuccess('get', `/contributions/${question.id}`, question);
  }
  const profile = buildProfile({ handle: 'maya_o', bio: 'Solar installer' });
  mockSuccess('get', '/handles/maya_o', profile);
  mockSuccess('get', `/users/${profile.id}`, profile);
});

describe.each(SHARED_LINKS)('$form', ({ url, text }) => {
  it('opens from a cold start', async () => {
    setInitialUrl(url);
    await renderApp();

    expect(await screen.findByText(text)).toBeVisible();
  });

  it('opens while the app is running', async () => {
    await renderApp();
    receiveUrl(url);

    expect(await screen.findByText(text)).toBeVisible();
  });

  it('opens after sign-in and onboarding', async () => {
    setInitialUrl(url);
    const { store } = await renderApp({ account: null });
    await signUpAndOnboard(store);

    expect(await screen.findByText(text)).toBeVisible();
  });
});

describe('Back from a link', () => {
  it('leads to the tabs after a cold start', async () => {
    setInitialUrl(LINK);
    await renderApp();
    await pressBackFrom(LINKED_TITLE);

    expect(await findDiscoverTab()).toBeVisible();
  });

  it('leads to the tabs if the link arrived on the sign-in screen', async () => {
    const { store } = await renderApp({ account: null });
    receiveUrl(LINK);
    await signUpAndOnboard(store);
    await pressBackFrom(LINKED_TITLE);

    expect(await findDiscoverTab()).toBeVisible();
  });

  it('leads to the tabs if the same link arrived twice', async () => {
    await renderApp();
    receiveUrl(LINK);
    receiveUrl(LINK);
    await pressBackFrom(LINKED_TITLE);

    expect(await findDiscoverTab()).toBeVisible();
  });

  it('returns to the contribution that was open', async () => {
    setInitialUrl(LINK);
    await renderApp();
    receiveUrl(OTHER_LINK);
    await pressBackFrom(OTHER_TITLE);

    expect(await screen.findByText(LINKED_TITLE)).toBeVisible();
  });
});

it('opens a link again after sign-in if the session had expired', async () => {
  setInitialUrl(LINK);
  const { store } = await renderApp();
  act(() => {
    store.dispatch(expireSession());
  });
  await signInAccount(store);

  expect(await screen.findByText(LINKED_TITLE)).toBeVisible();
});

it('does not reopen a closed link at the next sign-in', async () => {
  setInitialUrl(LINK);
  const { store } = await renderApp();
  await pressBackFrom(LINKED_TITLE);
  await act(() => store.dispatch(endSession()));
  await signInAccount(store);

  expect(await findDiscoverTab()).toBeVisible();
});

it("ignores a link's query parameters", async () => {
  setInitialUrl(`${LINK}?id=${otherQuestion.id}#replies`);
  await renderApp();

  expect(await screen.findByText(LINKED_TITLE)).toBeVisible();
});

it.each(['goodturn://settings/delete', 'goodturn://c/not-an-id', 'goodturn://u/%E0%A4%A'])(
  'stays on the tabs for %s',
  async (url) => {
    setInitialUrl(url);
    await renderApp();
    receiveUrl(url);

    expect(await findDiscoverTab()).toBeVisible();
  },
);

it.each([
  ['g', 'Community'],
  ['l', 'LiveRoom'],
])('resolves /%s/ID to %s', (prefix, name) => {
  const id = crypto.randomUUID();

  const route = parseSharedLink(`https://goodturn.example.com/${prefix}/${id}`);

  expect(route).toMatchObject({ name, params: { id } });
});
