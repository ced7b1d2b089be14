import { expect, type Page } from '@playwright/test';

import { captureScreen } from './capture';

/** Captures the page once `expectedText` shows and no skeleton remains. */
export async function captureLoadedScreen(page: Page, expectedText: string, name: string) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen(page, name);
}
