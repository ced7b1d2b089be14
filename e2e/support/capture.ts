import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { VIEWPORTS } from './environment';

const OUTPUT_DIRECTORY = `${import.meta.dirname}/../../screenshots`;

const PHONE_DEVICES = [
  { viewport: VIEWPORTS.phone, insets: { top: 47, bottom: 34 } },
  { viewport: VIEWPORTS.smallPhone, insets: { top: 20, bottom: 0 } },
] as const;
const TABLET_DEVICES = [
  { viewport: VIEWPORTS.tabletLandscape, insets: { top: 24, bottom: 20 } },
  { viewport: VIEWPORTS.tabletPortrait, insets: { top: 24, bottom: 20 } },
] as const;

type Device = (typeof PHONE_DEVICES | typeof TABLET_DEVICES)[number];

/** Resolves when images have loaded and the DOM has been unchanged for several frames. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    const requiredFrameCount = 8;
    const maxFrameCount = 90;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < maxFrameCount && stableFrameCount < requiredFrameCount; frame++) {
      await new Promise(requestAnimationFrame);
      if ([...document.images].every((image) => image.complete)) stableFrameCount++;
    }
    observer.disconnect();
  });
}

async function emulateDevice(page: Page, { viewport, insets }: Device) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

async function saveScreenshot(page: Page, variant: string, name: string) {
  await waitForStableLayout(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

/** Approximates the system's 200% text size, which a browser does not pass to React Native. */
async function saveLargeTextScreenshot(page: Page, name: string) {
  const style = await page.addStyleTag({
    content: `:is(div, h1)[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *, [data-testid="tab-bar"] *) { zoom: 2; }
      input, textarea { font-size: 32px !important; line-height: 1.4 !important; }`,
  });
  await saveScreenshot(page, 'large-text', name);
  await style.evaluate((element: Element) => element.remove());
}

function setDeviceLanguage(page: Page, languageTag: string) {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

/** Spanish has the longer labels, so it is saved at the smallest size. */
async function saveSpanishScreenshot(page: Page, name: string) {
  await setDeviceLanguage(page, 'es-ES');
  await saveScreenshot(page, 'spanish', name);
  await setDeviceLanguage(page, 'en-US');
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/**
 * Saves the page at both of the project's sizes in both themes, and checks it with axe. With
 * SCREENSHOTS_QUICK set, it saves only the first size in the dark theme.
 */
export async function captureScreen(page: Page, name: string) {
  const isPhone = test.info().project.name === 'phone';
  const devices = isPhone ? PHONE_DEVICES : TABLET_DEVICES;
  // axe takes longer than all of a state's screenshots, so each project audits one theme.
  const auditedScheme = isPhone ? 'dark' : 'light';

  for (const device of devices) {
    await emulateDevice(page, device);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(
        page,
        `${device.viewport.width}x${device.viewport.height}-${colorScheme}`,
        name,
      );
      if (process.env.SCREENSHOTS_QUICK) return;
      if (device === devices[0] && colorScheme === auditedScheme)
        await checkAccessibility(page, `${name} (${colorScheme})`);
    }
  }
  if (isPhone) await saveSpanishScreenshot(page, name);
  await emulateDevice(page, devices[0]);
  await page.emulateMedia({ colorScheme: 'dark' });
  if (isPhone) await saveLargeTextScreenshot(page, name);
  await waitForStableLayout(page);
}
