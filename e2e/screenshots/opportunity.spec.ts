import { expect } from '@playwright/test';

import type { Contribution, ContributionPage } from '../../apps/mobile/src/api/generated';
import { captureScreen } from '../support/capture';
import { fillFields, pressButton, pressDialogButton } from '../support/create';
import { createMember, signInMember } from '../support/member';
import { createResponse, publishOpportunity } from '../support/opportunity';
import { test } from '../support/test';

async function findOpenOpportunityPath(): Promise<string> {
  const poster = await signInMember('omar@example.com');
  const { items } = await poster.sendRequest<ContributionPage>(
    'GET',
    '/me/opportunities?role=poster',
  );
  return `/c/${items.find((item) => item.opportunity?.state === 'open')?.id ?? ''}`;
}

test('open opportunity for its poster', async ({ openApp }) => {
  const page = await openApp(
    await signInMember('omar@example.com'),
    await findOpenOpportunityPath(),
  );
  await expect(page.getByRole('button', { name: 'Accept Tomas' })).toBeVisible();
  await captureScreen(page, 'opportunity-poster-responses');
});

test('open opportunity for a responder', async ({ openApp }) => {
  const page = await openApp(
    await signInMember('ana@example.com'),
    await findOpenOpportunityPath(),
  );
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  await captureScreen(page, 'opportunity-responded');
});

test('response form', async ({ openApp }) => {
  const page = await openApp(
    await signInMember('joon@example.com'),
    await findOpenOpportunityPath(),
  );
  await expect(page.getByRole('button', { name: 'Respond', exact: true })).toBeVisible();
  await captureScreen(page, 'opportunity-open');

  await pressButton(page, 'Respond');
  await pressButton(page, 'Send response');
  await expect(page.getByText('Fill this in')).toBeVisible();
  await captureScreen(page, 'opportunity-respond-invalid');

  await fillFields(page, { 'Your message': 'I can borrow a camera on the 23rd.' });
  await captureScreen(page, 'opportunity-respond');
});

test('collaboration', async ({ openApp }) => {
  const poster = await createMember();
  const responder = await createMember({
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley Ibáñez',
  });
  await responder.followMember(poster);
  const { id } = await publishOpportunity(poster, { audience: 'followers' });
  await createResponse(responder, id, 'أستطيع الحضور يوم السبت ومعي الكاميرا الحرارية.');
  const page = await openApp(poster, `/c/${id}`);

  await page.getByRole('button', { name: 'Accept Maximiliana' }).click();
  await pressDialogButton(page, 'Accept');
  await expect(page.getByText("You're working with")).toBeVisible();
  await captureScreen(page, 'opportunity-in-progress-extreme');

  await pressButton(page, 'Mark complete');
  await pressDialogButton(page, 'Mark complete');
  await expect(page.getByLabel('Status: Completed')).toBeVisible();
  await captureScreen(page, 'opportunity-completed');
});

test('cancelled opportunity', async ({ openApp }) => {
  const poster = await createMember();
  const { id } = await publishOpportunity(poster, { audience: 'followers' });
  const page = await openApp(poster, `/c/${id}`);
  await expect(page.getByText('No responses yet')).toBeVisible();
  await captureScreen(page, 'opportunity-no-responses');

  await poster.sendRequest('PATCH', `/opportunities/${id}`, { state: 'cancelled' });
  await page.reload();
  await expect(page.getByText('This was cancelled')).toBeVisible();
  await captureScreen(page, 'opportunity-cancelled');
});

test('past deadline', async ({ openApp }) => {
  const poster = await createMember();
  const endsAt = new Date(Date.now() + 3000).toISOString();
  const { id } = await publishOpportunity(poster, { audience: 'followers', endsAt });
  await expect
    .poll(() => poster.sendRequest<Contribution>('GET', `/contributions/${id}`))
    .toMatchObject({ state: 'closed' });

  const page = await openApp(poster, `/c/${id}`);
  await expect(page.getByRole('button', { name: 'Extend deadline' })).toBeVisible();
  await captureScreen(page, 'opportunity-past-deadline');

  await pressButton(page, 'Share');
  await expect(page.getByText('Only people who follow')).toBeInViewport();
  await captureScreen(page, 'share-restricted');
});

test('own opportunities', async ({ openApp }) => {
  const posterPage = await openApp(await signInMember('omar@example.com'), '/opportunities');
  await expect(posterPage.getByRole('button', { name: 'Boiler room audit' })).toBeVisible();
  await captureScreen(posterPage, 'opportunity-own-posted');

  const page = await openApp(await signInMember('tomas@example.com'), '/opportunities');
  await expect(page.getByText('Nothing posted yet')).toBeVisible();
  await captureScreen(page, 'opportunity-own-empty');
  await page.getByRole('tab', { name: 'Responded' }).click();
  await expect(page.getByRole('button', { name: 'Boiler room audit' })).toBeVisible();
  await captureScreen(page, 'opportunity-own-responded');
});
