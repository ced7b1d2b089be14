import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { Account } from '../../api/generated';
import { PHONE_LANDSCAPE_SIZE, setWindowSize } from '../../testing/device';
import { pressDialogButton } from '../../testing/dialog';
import { buildCommunity } from '../../testing/factories/community';
import { buildDraft } from '../../testing/factories/draft';
import { buildAttachment } from '../../testing/factories/media';
import { buildAccount, buildUser } from '../../testing/factories/user';
import { fillField, pressButton, selectText } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import type { ContributionValues } from './contributionValues';
import { saveDraft } from './draftsSlice';

const creator = buildAccount({ isCreator: true, creatorStatus: 'eligible' });
const paidAccess = { access: 'coins', coinPrice: '5', tierId: '', preview: 'A teaser' } as const;

const buildOptions = (...labels: string[]) => labels.map((label) => ({ label }));
const buildSteps = (...bodies: string[]) => bodies.map((body) => ({ body, attachments: [] }));

function renderForm(values: Partial<ContributionValues>, account?: Account) {
  const draft = buildDraft(values);
  return renderScreen(['Compose', { type: draft.values.type, draftId: draft.id }], {
    account,
    prepareStore: (store) => store.dispatch(saveDraft(draft)),
  });
}

/** Presses Publish and returns the body of the request. */
async function submitForm(path = '/contributions') {
  const requests = mockPending('post', path);
  await pressButton('Publish');
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0]?.body;
}

describe('validation', () => {
  it.each<[string, Partial<ContributionValues>, string]>([
    ['a post without a body', { type: 'text' }, 'Fill this in to continue.'],
    ['a title over the limit', { title: 'a'.repeat(151) }, 'Use at most 150 characters.'],
    ['media without an attachment', { type: 'media' }, 'Add a photo or a video.'],
    ['an opportunity without skills', { type: 'opportunity' }, 'Add at least 1.'],
    [
      'duplicate poll options',
      { type: 'poll', pollOptions: buildOptions('Wool', ' wool') },
      'Each one has to be different.',
    ],
    [
      'a past end date',
      { type: 'challenge', endsAt: '2020-01-01T00:00:00Z' },
      'Choose a time in the future.',
    ],
    [
      'a javascript URL',
      { type: 'resource', url: 'javascript:alert(1)' },
      'Enter a web address, like example.com/page.',
    ],
  ])('refuses %s', async (_name, values, expectedMessage) => {
    await renderForm(values);

    await pressButton('Publish');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("shows the server's error beside a nested field", async () => {
    mockError('post', '/contributions', 422, 'validation_failed', {
      fields: { coinPrice: { code: 'too_large', limit: 3 } },
    });
    await renderForm({ access: paidAccess }, creator);

    await pressButton('Publish');

    expect(await screen.findByText('The maximum is 3.')).toBeOnTheScreen();
  });

  it('marks Publish as busy while the request is in progress', async () => {
    await renderForm({});

    await submitForm();

    expect(screen.getByRole('button', { name: 'Publish' })).toBeBusy();
  });
});

describe('fields', () => {
  it('starts a new draft in its first required field', async () => {
    await renderScreen(['Compose', { type: 'text' }]);

    expect(screen.getByLabelText('Your post')).toHaveProp('autoFocus', true);
  });

  it('takes the audience from the community of the picker', async () => {
    const community = {
      id: crypto.randomUUID(),
      name: 'Home Energy',
      visibility: 'public',
    } as const;
    await renderScreen(['Create', { community }]);

    await pressButton(/^Question/);

    expect(await screen.findByRole('button', { name: 'Audience: Home Energy' })).toBeOnTheScreen();
  });

  it('sends the chosen community as the audience', async () => {
    const community = buildCommunity({ name: 'Home Energy' });
    mockSuccess('get', '/me/communities', { items: [community] });
    await renderForm({});

    await pressButton('Audience: Everyone');
    await userEvent.press(await screen.findByRole('radio', { name: /^Home Energy/ }));

    expect(await submitForm()).toMatchObject({ audience: 'community', communityId: community.id });
  });

  it("sends a creator's price and preview", async () => {
    await renderForm({ access: paidAccess }, creator);

    expect(await submitForm()).toMatchObject({ coinPrice: 5, preview: 'A teaser' });
  });

  it("offers a creator's access settings as radio buttons", async () => {
    await renderForm({ access: paidAccess }, creator);

    expect(screen.getByRole('radio', { name: /^Coin price/ })).toBeChecked();
  });

  it('sends a pasted title on one line', async () => {
    await renderForm({ title: 'Which loft\ninsulation?' });

    expect(await submitForm()).toMatchObject({ title: 'Which loft insulation?' });
  });

  it('sends the date from the picker', async () => {
    const date = dayjs().add(5, 'day').startOf('hour').toDate();
    const { services } = await renderForm({ type: 'challenge', body: 'Read your meter daily.' });
    services.datePicker.pickDate.mockReturnValue(date);

    await pressButton('Ends: Choose a date and time');

    expect(await submitForm()).toMatchObject({ endsAt: date.toISOString() });
  });

  it('clears an optional deadline', async () => {
    const endsAt = dayjs().add(5, 'day').toISOString();
    await renderForm({ type: 'opportunity', skills: ['surveying'], endsAt });

    await pressButton('Clear: Deadline');

    expect(await submitForm('/opportunities')).not.toHaveProperty('endsAt');
  });

  it("sends an opportunity's kind and skills", async () => {
    await renderForm({ type: 'opportunity' });

    await userEvent.press(screen.getByRole('radio', { name: 'I can help' }));
    fillField('Skills', 'Surveying');

    expect(await submitForm('/opportunities')).toMatchObject({
      kind: 'offer',
      skills: ['surveying'],
    });
  });

  it('removes the chosen poll option', async () => {
    const endsAt = dayjs().add(1, 'day').toISOString();
    await renderForm({ type: 'poll', pollOptions: buildOptions('Wool', 'Foam', 'Cork'), endsAt });

    await pressButton('Remove option 2');

    expect(await submitForm()).toMatchObject({ pollOptions: ['Wool', 'Cork'] });
  });

  it('offers no seventh poll option', async () => {
    await renderForm({ type: 'poll', pollOptions: buildOptions('A', 'B', 'C', 'D', 'E') });

    await pressButton('Add an option');

    expect(await screen.findByLabelText('Option 6')).toBeOnTheScreen();
    expect(screen.queryByText('Add an option')).not.toBeOnTheScreen();
  });

  it('completes a mention', async () => {
    const person = buildUser();
    mockSuccess('get', '/search', { items: [{ id: person.id, person }] });
    await renderForm({ body: 'Ask @tom' });

    selectText('Details', 8);
    await pressButton('Mention Tomas Keller, @tomas_k');

    expect(await screen.findByDisplayValue('Ask @tomas_k')).toBeOnTheScreen();
  });
});

describe('guide editor', () => {
  it('formats the selection of the focused step', async () => {
    await renderForm({ type: 'guide', steps: buildSteps('Turn off the pump') });

    selectText('Step 1', 5, 8);
    await pressButton('Bold');

    expect(await screen.findByDisplayValue('Turn **off** the pump')).toBeOnTheScreen();
  });

  it('keeps the toolbar out of the scrolling fields in a short window', async () => {
    setWindowSize(PHONE_LANDSCAPE_SIZE);
    await renderForm({ type: 'guide', steps: buildSteps('Turn off the pump') });

    selectText('Step 1', 5, 8);

    await screen.findByRole('button', { name: 'Bold' });
    expect(within(screen.getByTestId('form-fields')).queryByLabelText('Bold')).toBeNull();
  });

  it('replaces the toolbar with mention suggestions', async () => {
    mockSuccess('get', '/search', { items: [{ kind: 'people', person: buildUser() }] });
    await renderForm({ type: 'guide', steps: buildSteps('Ask @tom') });

    selectText('Step 1', 8);

    await screen.findByRole('button', { name: /^Mention/ });
    expect(screen.queryByRole('button', { name: 'Bold' })).toBeNull();
  });

  it('renders Markdown in the preview', async () => {
    await renderForm({ type: 'guide', steps: buildSteps('Wait **ten minutes**') });

    await pressButton('Preview');

    expect(await screen.findByText('ten minutes')).toBeOnTheScreen();
  });

  it('disables Publish while a picked photo is being converted', async () => {
    const { services } = await renderForm({ type: 'guide', steps: buildSteps('Open the valve') });
    services.files.storeImage.mockReturnValue(new Promise(jest.fn()));

    await pressButton('Add a photo to step 1');
    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('moves a step with its image', async () => {
    const attachment = buildAttachment();
    const steps = [...buildSteps('Open the valve'), { body: 'Cool it', attachments: [attachment] }];
    await renderForm({ type: 'guide', steps });

    await pressButton('Move step 2 up');

    expect(await submitForm()).toHaveProperty('steps', [
      { body: 'Cool it', mediaId: attachment.id },
      { body: 'Open the valve' },
    ]);
  });

  it('removes a written step after confirmation', async () => {
    await renderForm({ type: 'guide', steps: buildSteps('Cool it', 'Wait', 'Open the valve') });

    await pressButton('Remove step 2');
    await pressDialogButton('Remove');

    expect(await submitForm()).toHaveProperty('steps', [
      { body: 'Cool it' },
      { body: 'Open the valve' },
    ]);
  });
});
