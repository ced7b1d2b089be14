import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type {
  Contribution,
  OpportunityInput,
  OpportunityResponse,
} from '../../apps/mobile/src/api/generated';
import type { Member } from './member';

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressDialogButton(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Fills text fields by their labels. */
export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Opens a type's form from the Create picker. */
export async function openForm(page: Page, typeName: string) {
  await page.getByRole('button', { name: new RegExp(`^${typeName} `) }).click();
  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
}

export function publishOpportunity(poster: Member, input: Partial<OpportunityInput> = {}) {
  return poster.sendRequest<Contribution>('POST', '/opportunities', {
    id: randomUUID(),
    kind: 'need',
    title: 'Survey our village hall for heat loss',
    body: 'One Saturday morning. We have the ladder; you bring the thermal camera.',
    skills: ['retrofit', 'surveying'],
    audience: 'public',
    ...input,
  });
}

export function createResponse(responder: Member, opportunityId: string, message: string) {
  return responder.sendRequest<OpportunityResponse>(
    'POST',
    `/opportunities/${opportunityId}/responses`,
    { id: randomUUID(), message },
  );
}
