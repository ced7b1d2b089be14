import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AccessibilityInfo } from 'react-native';

import type { Contribution, Reply } from '../../api/generated';
import * as pagedListModule from '../../components/PagedList';
import * as userLineModule from '../../components/UserLine';
import { pressDialogButton } from '../../testing/dialog';
import { buildContribution } from '../../testing/factories/contribution';
import { buildReply } from '../../testing/factories/reply';
import { buildUser, viewer } from '../../testing/factories/user';
import { pressButton, pressCheckbox } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';

const REPLIES_PATH = '/contributions/:id/replies';

const listSpy = jest.spyOn(pagedListModule, 'PagedRows');
// Each render of the contribution or of a reply renders its UserLine.
const userLineSpy = jest.spyOn(userLineModule, 'UserLine');

async function renderConversation(replies: Reply[], overrides: Partial<Contribution> = {}) {
  const contribution = buildContribution({ replyCount: replies.length, ...overrides });
  mockSuccess('get', '/contributions/:id', contribution);
  mockSuccess('get', REPLIES_PATH, { items: replies });
  const app = await renderScreen(['Contribution', { id: contribution.id }]);
  await screen.findByText(replies.at(-1)?.body ?? /^No (answers|replies) yet$/);
  return app;
}

const getInput = () => screen.getByPlaceholderText(/^(Write|Edit) /);

async function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

/** Selects an action from the menu of the first reply. */
async function selectReplyAction(name: string) {
  await pressButton('Reply options');
  await pressButton(name);
}

describe('replies', () => {
  it("shows the author's points in the question's tag", async () => {
    await renderConversation([buildReply({ authorTagPoints: { tag: 'retrofit', points: 410 } })]);

    expect(screen.getByText('410 in retrofit · now')).toBeVisible();
  });

  it('re-renders only the reply that is marked helpful', async () => {
    const markedReply = buildReply({ body: 'Check the radiators.', helpfulCount: 23 });
    const requests = mockSuccess('put', `/replies/${markedReply.id}/helpful`);
    await renderConversation([buildReply(), markedReply]);
    userLineSpy.mockClear();

    await pressCheckbox('Helpful · 23');
    await screen.findByRole('checkbox', { name: 'Helpful · 24' });
    await waitFor(() => expect(requests).toHaveLength(1));

    const renderedAuthorIds = userLineSpy.mock.calls.map(([props]) => props.user.id);
    expect(renderedAuthorIds).toEqual([markedReply.author.id]);
  });

  it("deletes the viewer's reply after a confirmation", async () => {
    mockSuccess('delete', '/replies/:id');
    await renderConversation([buildReply({ author: viewer })]);

    await selectReplyAction('Delete');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No answers yet')).toBeOnTheScreen();
  });
});

describe('a removed contribution', () => {
  it("offers no Edit on the viewer's reply", async () => {
    await renderConversation([buildReply({ author: viewer })], { state: 'removed' });

    await pressButton('Reply options');

    await screen.findByRole('button', { name: 'Delete' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

describe('accepting', () => {
  it("offers Accept only to the question's author", async () => {
    await renderConversation([buildReply()]);

    expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
  });

  it('accepts an answer', async () => {
    const answer = buildReply();
    const requests = mockSuccess('put', '/contributions/:id/accepted-reply');
    await renderConversation([answer], { author: viewer });
    mockPending('get', REPLIES_PATH);

    await pressButton('Accept: answer by Joon Park');

    expect(await screen.findByText('Accepted')).toBeVisible();
    expect(requests[0]?.body).toEqual({ replyId: answer.id });
  });

  it('moves the acceptance to another answer after a confirmation', async () => {
    const acceptedAnswer = buildReply({ author: buildUser(), body: 'Yes.', isAccepted: true });
    mockSuccess('put', '/contributions/:id/accepted-reply');
    await renderConversation([acceptedAnswer, buildReply()], {
      author: viewer,
      acceptedReplyId: acceptedAnswer.id,
    });
    mockPending('get', REPLIES_PATH);

    await pressButton('Accept instead: answer by Joon Park');
    await pressDialogButton('Accept');

    expect(
      await screen.findByRole('button', { name: 'Accept instead: answer by Tomas Keller' }),
    ).toBeVisible();
    expect(screen.getAllByText('Accepted')).toHaveLength(1);
  });
});

describe('composer', () => {
  const ownReply = buildReply({ author: viewer, body: 'Try 50 °C.' });

  async function sendWithFailure(text: string) {
    const requests = mockError('post', REPLIES_PATH, 500, 'internal_error');
    await sendText(text);
    await screen.findByText(/Something went wrong on our side/);
    return requests;
  }

  it('lists a sent reply and clears the input', async () => {
    mockSuccess('post', REPLIES_PATH, ownReply);
    await renderConversation([]);

    await sendText(ownReply.body);

    expect(await screen.findByText(ownReply.body)).toBeVisible();
    expect(screen.getByRole('heading', { name: '1 answer' })).toBeVisible();
    expect(getInput()).toHaveDisplayValue('');
  });

  it('re-renders no list while the user types', async () => {
    await renderConversation([buildReply()]);
    listSpy.mockClear();
    userLineSpy.mockClear();

    await userEvent.type(getInput(), 'Yes');

    expect(getInput()).toHaveDisplayValue('Yes');
    expect(listSpy).not.toHaveBeenCalled();
    expect(userLineSpy).not.toHaveBeenCalled();
  });

  it('keeps the text while offline', async () => {
    const { setOffline } = await renderConversation([]);
    setOffline(true);

    await sendText(ownReply.body);

    expect(await screen.findByText(/Try again when you're connected/)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue(ownReply.body);
  });

  it('retries a failed reply with the same id and text', async () => {
    await renderConversation([]);
    const failedRequests = await sendWithFailure(ownReply.body);
    const retriedRequests = mockSuccess('post', REPLIES_PATH, ownReply);

    await pressButton('Send');

    await screen.findByText(ownReply.body);
    expect(retriedRequests).toEqual(failedRequests);
  });

  it('saves text that changed between a stored attempt and its retry', async () => {
    await renderConversation([]);
    await sendWithFailure(ownReply.body);
    mockSuccess('post', REPLIES_PATH, ownReply);
    const requests = mockSuccess('patch', '/replies/:id', { ...ownReply, body: 'Try 45 °C.' });

    await sendText('Try 45 °C.');

    expect(await screen.findByText('Try 45 °C.')).toBeVisible();
    expect(requests[0]?.body).toEqual({ body: 'Try 45 °C.' });
  });

  it('asks before leaving with a typed reply', async () => {
    await renderConversation([]);
    fireEvent.changeText(getInput(), ownReply.body);

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(getInput()).toHaveDisplayValue(ownReply.body);
  });

  it('completes a mention', async () => {
    mockSuccess('get', '/search', { items: [{ kind: 'people', person: buildUser() }] });
    await renderConversation([]);

    fireEvent.changeText(getInput(), 'Ask @tom');
    await pressButton('Mention Tomas Keller, @tomas_k');

    expect(getInput()).toHaveProp('value', 'Ask @tomas_k ');
  });

  it('completes a mention from an accented name', async () => {
    const person = buildUser({ displayName: 'María Ruiz', handle: 'ruiz' });
    mockSuccess('get', '/search', { items: [{ kind: 'people', person }] });
    await renderConversation([]);

    fireEvent.changeText(getInput(), 'Gracias @Marí');
    await pressButton('Mention María Ruiz, @ruiz');

    expect(getInput()).toHaveProp('value', 'Gracias @ruiz ');
  });

  it("mentions a reply's author on Reply", async () => {
    await renderConversation([buildReply()]);

    await pressButton('Reply to Joon Park');

    expect(getInput()).toHaveProp('value', '@joon_p ');
  });

  it('announces a sent reply', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    mockSuccess('post', REPLIES_PATH, ownReply);
    await renderConversation([]);

    await sendText(ownReply.body);

    await waitFor(() => expect(announceSpy).toHaveBeenCalledWith('Reply sent'));
  });

  it('suggests people by name, not by bio', async () => {
    const people = [
      buildUser({ displayName: 'Tomás Ruiz', handle: 'ruiz' }),
      buildUser({ displayName: 'Maya Okafor', handle: 'maya_o' }),
    ];
    mockSuccess('get', '/search', { items: people.map((person) => ({ kind: 'people', person })) });
    await renderConversation([]);

    fireEvent.changeText(getInput(), 'Ask @tomas');

    expect(await screen.findByText('Tomás Ruiz')).toBeVisible();
    expect(screen.queryByText('Maya Okafor')).toBeNull();
  });

  it("sends a participant's reply as their entry", async () => {
    const requests = mockSuccess('post', REPLIES_PATH, { ...ownReply, isEntry: true });
    await renderConversation([], {
      type: 'challenge',
      endsAt: dayjs().add(1, 'day').toISOString(),
      challenge: { participantCount: 1, isJoined: true, hasEntry: false },
    });

    await sendText(ownReply.body);

    expect(await screen.findByRole('heading', { name: 'Entries' })).toBeVisible();
    expect(screen.getByText('Entered')).toBeVisible();
    expect(requests[0]?.body).toMatchObject({ isEntry: true });
  });

  it('marks an edited reply', async () => {
    const editedAt = dayjs().toISOString();
    mockSuccess('patch', '/replies/:id', { ...ownReply, body: 'Try 45 °C.', editedAt });
    await renderConversation([ownReply]);

    await selectReplyAction('Edit');
    await screen.findByDisplayValue(ownReply.body);
    await sendText('Try 45 °C.');

    expect(await screen.findByText('Try 45 °C.')).toBeVisible();
    expect(screen.getByText(/· Edited$/)).toBeVisible();
  });

  it('closes the editor when the edited reply is deleted', async () => {
    mockSuccess('delete', '/replies/:id');
    await renderConversation([ownReply]);
    await selectReplyAction('Edit');
    await screen.findByText('Editing your reply');

    await selectReplyAction('Delete');
    await pressDialogButton('Delete');

    expect(await screen.findByPlaceholderText('Write an answer')).toHaveDisplayValue('');
  });

  it('restores the unsent reply after an edit is discarded', async () => {
    await renderConversation([ownReply]);
    fireEvent.changeText(getInput(), 'Unsent reply');
    await selectReplyAction('Edit');
    fireEvent.changeText(await screen.findByDisplayValue(ownReply.body), 'Try 45 °C.');

    await pressButton('Cancel editing');
    await pressDialogButton('Discard');

    expect(await screen.findByDisplayValue('Unsent reply')).toBeVisible();
  });
});
