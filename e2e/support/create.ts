import { expect, type Page } from '@playwright/test';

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
