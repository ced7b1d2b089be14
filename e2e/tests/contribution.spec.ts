import { expect } from '@playwright/test';

import type { ReplyPage } from '../../apps/mobile/src/api/generated';
import { API_URL } from '../support/environment';
import { createMember } from '../support/member';
import { test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance check 3: a reopened poll shows its results and takes no second vote', async ({
  openApp,
}) => {
  const [author, voter] = await Promise.all([createMember(), createMember()]);
  const { id, poll } = await author.publishContribution({
    type: 'poll',
    title: 'Which stitch should I teach next?',
    pollOptions: ['Coptic', 'Kettle', 'Saddle'],
    endsAt: new Date(Date.now() + DAY_MS).toISOString(),
  });
  const page = await openApp(voter, `/c/${id}`);

  await page.getByRole('button', { name: 'Vote for Kettle' }).click();
  await expect(page.getByText('1 vote', { exact: true })).toBeVisible();
  const reopenedPage = await openApp(voter, `/c/${id}`);

  await expect(reopenedPage.getByLabel('Kettle, 100%, your vote')).toBeVisible();
  await expect(reopenedPage.getByLabel('Coptic, 0%')).toBeVisible();
  await expect(reopenedPage.getByRole('button', { name: 'Vote for' })).toHaveCount(0);
  await expect(
    voter.sendRequest('POST', `/contributions/${id}/vote`, { optionId: poll?.options[0]?.id }),
  ).rejects.toThrow('already_voted');
});

test('acceptance check 4: an accepted answer earns 15 points and an Activity item', async ({
  openApp,
}) => {
  const question = 'Which glue stays flexible on a spine?';
  const answer = 'Use PVA thinned with a little wheat paste.';
  const asker = await createMember({ displayName: 'Ines Duarte' });
  const answerer = await createMember({ displayName: 'Rafi Cohen' });
  await answerer.followMember(asker);
  const askerPage = await openApp(asker);

  await test.step('ask', async () => {
    await askerPage.getByRole('tab', { name: 'Create' }).click();
    await askerPage.getByRole('button', { name: 'Ask people who know' }).click();
    await askerPage.getByRole('textbox', { name: 'Question' }).fill(question);
    await askerPage.getByRole('button', { name: 'Publish' }).click();
    await expect(askerPage.getByText('No answers yet')).toBeVisible();
    await askerPage.getByRole('button', { name: 'Back', exact: true }).click();
  });

  const answererPage = await openApp(answerer);
  await test.step('answer', async () => {
    await answererPage.getByRole('tab', { name: 'Following' }).click();
    await answererPage.getByRole('button', { name: question }).click();
    await answererPage.getByPlaceholder('Write an answer').fill(answer);
    await answererPage.getByRole('button', { name: 'Send' }).click();
    await expect(answererPage.getByRole('heading', { name: '1 answer' })).toBeVisible();
  });

  await test.step('accept', async () => {
    await askerPage.getByRole('tab', { name: 'Inbox' }).click();
    await askerPage.getByRole('tab', { name: 'Activity' }).click();
    await askerPage.getByRole('button', { name: 'Rafi Cohen answered your question' }).click();
    await expect(askerPage.getByRole('article').getByText(answer)).toBeVisible();
    await askerPage.getByRole('button', { name: 'Accept: answer by Rafi Cohen' }).click();
    await expect(askerPage.getByText('Accepted', { exact: true })).toBeVisible();
  });

  await answererPage.goto('/profile');
  await expect(
    answererPage.getByRole('button', { name: /^15 Reputation Helped 1 person/ }),
  ).toBeVisible();
  await answererPage.getByRole('tab', { name: 'Inbox' }).click();
  await answererPage.getByRole('tab', { name: 'Activity' }).click();
  await expect(
    answererPage.getByRole('button', { name: 'Ines Duarte accepted your answer' }),
  ).toContainText('+15');
});

test('stores a reply once when it is retried after a lost response', async ({ openApp }) => {
  const member = await createMember();
  const { id } = await member.publishContribution({ body: 'Fold with the grain.' });
  const path = `/contributions/${id}/replies`;
  const page = await openApp(member, `/c/${id}`);
  await expect(page.getByText('No replies yet')).toBeVisible();
  await page.route(
    API_URL + path,
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 503, json: { code: 'service_unavailable', message: '' } });
    },
    { times: 1 },
  );

  await page.getByPlaceholder('Write a reply').fill('And score thick card first.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Goodturn is unavailable')).toBeVisible();
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('heading', { name: '1 reply' })).toBeVisible();
  expect((await member.sendRequest<ReplyPage>('GET', path)).items).toHaveLength(1);
});
