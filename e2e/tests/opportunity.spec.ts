import { expect } from '@playwright/test';

import type { Account } from '../../apps/mobile/src/api/generated';
import { fillFields, pressButton, pressDialogButton } from '../support/create';
import { createMember } from '../support/member';
import { createResponse, publishOpportunity } from '../support/opportunity';
import { test } from '../support/test';

test('acceptance check 8: completing an opportunity gives both users 20 points', async ({
  openApp,
}) => {
  const poster = await createMember();
  const responder = await createMember({ displayName: 'Tomas Keller' });
  const { id } = await publishOpportunity(poster);
  await createResponse(responder, id, 'I can come on the 23rd.');
  const page = await openApp(poster, `/c/${id}`);

  await pressButton(page, 'Accept Tomas Keller');
  await pressDialogButton(page, 'Accept');
  await pressButton(page, 'Mark complete');
  await pressDialogButton(page, 'Mark complete');

  await expect(page.getByLabel('Status: Completed')).toBeVisible();
  for (const member of [poster, responder])
    expect(await member.sendRequest<Account>('GET', '/me')).toMatchObject({ reputation: 20 });
});

test('a member responds to an opportunity', async ({ openApp }) => {
  const { id } = await publishOpportunity(await createMember());
  const page = await openApp(await createMember(), `/c/${id}`);

  await pressButton(page, 'Respond');
  await fillFields(page, { 'Your message': 'I can come on the 23rd.' });
  await pressButton(page, 'Send response');

  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
});

test('an accepted response has a thread that links to the opportunity', async ({ openApp }) => {
  const poster = await createMember();
  const responder = await createMember();
  const { id } = await publishOpportunity(poster, { title: 'Label the boiler room' });
  const response = await createResponse(responder, id, 'I will bring tags.');
  await poster.sendRequest('PATCH', `/opportunity-responses/${response.id}`, { state: 'accepted' });
  const page = await openApp(responder, `/c/${id}`);

  await pressButton(page, 'Open conversation');

  await expect(page).toHaveURL(/\/threads\//);
  await expect(page.getByRole('button', { name: 'Label the boiler room' })).toBeVisible();
});
