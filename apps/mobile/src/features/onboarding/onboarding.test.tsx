import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressDialogButton } from '../../testing/dialog';
import { buildPasskey, buildPasskeyChallenge } from '../../testing/factories/auth';
import { buildAccount } from '../../testing/factories/user';
import { fillField, pressButton } from '../../testing/interactions';
import { mockError, mockSuccess } from '../../testing/mockApi';
import { renderApp } from '../../testing/renderScreen';
import { MOCK_CREDENTIAL } from '../../testing/services/passkeys';

const TAGS_LABEL = 'Skills and interests';
const PASSKEY_OFFER_TITLE = 'Skip the code next time';

function renderIdentityStep({ isAvailable = true } = {}) {
  mockSuccess('get', '/handle-availability', { isAvailable });
  return renderApp({
    account: buildAccount({ isOnboarded: false, handle: '', displayName: '', tags: [] }),
  });
}

async function submitIdentity() {
  fillField('Name', 'Ana Ribeiro');
  fillField('Handle', '@Ana_Build');
  await pressButton('Continue');
}

async function renderTagsStep() {
  const app = await renderIdentityStep();
  await submitIdentity();
  await screen.findByLabelText(TAGS_LABEL);
  return app;
}

async function submitTags() {
  const requests = mockSuccess('put', '/me/profile', buildAccount());
  fillField(TAGS_LABEL, 'retrofit');
  await pressButton('Finish');
  return requests;
}

describe('identity step', () => {
  it('confirms an available handle', async () => {
    await renderIdentityStep();

    fillField('Handle', 'Ana_Build');

    expect(await screen.findByText('@ana_build is available.')).toBeVisible();
  });

  it('shows "Handle taken" before the form is submitted', async () => {
    await renderIdentityStep({ isAvailable: false });

    fillField('Handle', 'Ana_Build');

    expect(await screen.findByText('Handle taken')).toBeVisible();
  });

  it('does not continue with a taken handle', async () => {
    await renderIdentityStep({ isAvailable: false });

    await submitIdentity();

    await screen.findByText('Handle taken');
    expect(await screen.findByRole('button', { name: 'Continue', busy: false })).toBeVisible();
  });

  it('names the characters that a handle may contain', async () => {
    await renderIdentityStep();

    fillField('Handle', 'ana build');

    expect(await screen.findByText(/Use only letters from a to z/)).toBeVisible();
  });

  it('requires a name and a handle', async () => {
    await renderIdentityStep();

    await pressButton('Continue');

    expect(await screen.findByText('Fill this in to continue.')).toBeVisible();
    expect(screen.getByText('Use at least 3 characters.')).toBeVisible();
  });

  it('signs out', async () => {
    mockSuccess('post', '/auth/sign-out');
    await renderIdentityStep();

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(await screen.findByText('Be known for being useful.')).toBeVisible();
  });
});

describe('tags step', () => {
  it('requires a tag', async () => {
    await renderTagsStep();

    await pressButton('Finish');

    expect(await screen.findByText(/Choose at least one tag/)).toBeVisible();
  });

  it('suggests tags when the server has none', async () => {
    await renderTagsStep();

    await pressButton('Add tag gardening');

    expect(screen.getByRole('checkbox', { name: 'gardening' })).toBeChecked();
  });

  it('replaces typed text with the chosen suggestion', async () => {
    mockSuccess('get', '/tag-suggestions', { items: ['retrofit'] });
    await renderTagsStep();
    fillField(TAGS_LABEL, 'ret');

    await pressButton('Add tag retrofit');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/retrofit/);
  });

  it('normalizes a comma-separated list and drops duplicates', async () => {
    await renderTagsStep();

    fillField(TAGS_LABEL, '#Diseño, C++, diseño,');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(screen.getByRole('checkbox', { name: 'diseño' })).toBeVisible();
  });

  it('keeps an over-long tag in the input and states the limit', async () => {
    const longTag = 'x'.repeat(31);
    await renderTagsStep();
    fillField(TAGS_LABEL, longTag);

    fireEvent(screen.getByLabelText(TAGS_LABEL), 'submitEditing');

    expect(screen.getByText('Use at most 30 characters.')).toBeVisible();
    expect(screen.getByLabelText(TAGS_LABEL)).toHaveDisplayValue(longTag);
  });

  it('refuses a tag past the maximum count', async () => {
    await renderTagsStep();

    fillField(TAGS_LABEL, Array.from({ length: 21 }, (_, index) => `tag ${index},`).join(''));

    expect(screen.getByText('You can add up to 20.')).toBeVisible();
  });

  it('removes a pressed tag', async () => {
    await renderTagsStep();
    fillField(TAGS_LABEL, 'retrofit,');

    await userEvent.press(screen.getByRole('checkbox', { name: 'retrofit' }));

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('keeps the name after going back', async () => {
    await renderTagsStep();

    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Ribeiro');
  });

  it('saves the profile with a tag that is still being typed', async () => {
    await renderTagsStep();

    const requests = await submitTags();

    await screen.findByText(PASSKEY_OFFER_TITLE);
    expect(requests[0]?.body).toEqual({
      displayName: 'Ana Ribeiro',
      handle: 'ana_build',
      bio: '',
      tags: ['retrofit'],
    });
  });

  it('returns to the handle if another user claimed it first', async () => {
    mockError('put', '/me/profile', 409, 'handle_taken');
    await renderTagsStep();
    fillField(TAGS_LABEL, 'retrofit');

    await pressButton('Finish');

    expect(await screen.findByText('Handle taken')).toBeVisible();
  });
});

describe('passkey offer', () => {
  const findDiscoverTab = () => screen.findByRole('tab', { name: 'Discover' });

  it('registers a passkey and opens Discover', async () => {
    mockSuccess('post', '/auth/passkey/register/options', buildPasskeyChallenge());
    const requests = mockSuccess('post', '/auth/passkey/register', buildPasskey());
    await renderTagsStep();
    await submitTags();

    await pressButton('Add a passkey');

    await findDiscoverTab();
    expect(requests[0]?.body).toMatchObject({ credential: MOCK_CREDENTIAL });
  });

  it('can be declined', async () => {
    await renderTagsStep();
    await submitTags();

    await pressButton('Not now');

    expect(await findDiscoverTab()).toBeVisible();
  });

  it('is skipped where passkeys are unsupported', async () => {
    const { services } = await renderTagsStep();
    services.passkeys.isSupported.mockReturnValue(false);

    await submitTags();

    expect(await findDiscoverTab()).toBeVisible();
  });
});
