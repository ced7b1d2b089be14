import type { Profile } from '../../apps/mobile/src/api/generated';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { captureLoadedScreen } from '../support/loadedScreen';
import { createMember, createUniqueHandle, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

test('own profile', async ({ openApp }) => {
  const page = await openApp(await signInMember('tomas@example.com'), '/profile');
  await captureLoadedScreen(page, 'Edit profile', 'profile-own');

  await page.getByRole('tab', { name: 'Replies' }).click();
  await captureLoadedScreen(page, 'Accepted', 'profile-own-replies');

  await page.getByRole('button', { name: /\d followers$/ }).click();
  await captureLoadedScreen(page, '@hannah_l', 'profile-followers');
});

test('staff profile', async ({ openApp }) => {
  const page = await openApp(await signInMember('sam@example.com'), '/profile');
  await captureLoadedScreen(page, 'Review ·', 'profile-staff');
});

test('new profile', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/profile');
  await captureLoadedScreen(page, 'No contributions yet', 'profile-own-empty');
});

test("another user's profile and reputation", async ({ openApp }) => {
  const page = await openApp(await signInMember('omar@example.com'), '/u/tomas_k');
  await captureLoadedScreen(page, 'Join membership', 'profile-visitor');

  await page.getByRole('button', { name: /Helped \d+ people/ }).click();
  await captureLoadedScreen(page, 'How points are earned', 'reputation-overview');

  await page.getByText('Points by tag').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'reputation-history');
});

test('blocking', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/u/tomas_k');
  await captureLoadedScreen(page, 'Join membership', 'profile-not-followed');

  await page.getByRole('button', { name: 'More options' }).first().click();
  await captureLoadedScreen(page, 'Block Tomas Keller', 'profile-menu');

  await page.getByRole('button', { name: 'Block Tomas Keller' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await captureLoadedScreen(page, 'Unblock', 'profile-blocked');

  await page.goto('/settings/blocked');
  await captureLoadedScreen(page, 'Unblock', 'people-blocked');
});

test('profile with extreme content', async ({ openApp }) => {
  const viewer = await signInMember('ana@example.com');
  const path = `/users/${(await signInMember('tomas@example.com')).account.id}`;
  const profile: Profile = {
    ...(await viewer.sendRequest<Profile>('GET', path)),
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Featherstone',
    handle: 'maximiliana_wolfesch',
    avatarUrl: undefined,
    bio: 'مهندسة تدفئة، أساعد البيوت القديمة على أن تبقى دافئة. '.repeat(3),
    reputation: 1_234_567,
    followerCount: 2_480_000,
    followingCount: 18_600,
    isFollower: true,
    reputationSummary: {
      peopleHelpedCount: 87_654,
      byKind: [
        { kind: 'accepted_answer', points: 934_575 },
        { kind: 'helpful_mark', points: 300_022 },
        { kind: 'report_upheld', points: -30 },
      ],
      byTag: [{ tag: 'mechanical ventilation systems', points: 410_000 }],
    },
  };
  const page = await openApp(viewer, path, (newPage) =>
    newPage.route(API_URL + path, (route) => route.fulfill({ json: profile })),
  );
  await captureLoadedScreen(page, 'Follows you', 'profile-extreme');
});

test('profile while loading', async ({ openApp }) => {
  const member = await signInMember('ana@example.com');
  const page = await openApp(member, '/profile', (newPage) =>
    holdRequests(newPage, `/users/${member.account.id}`),
  );
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'profile-loading');
});

test('profile that fails to load or does not exist', async ({ openApp }) => {
  const member = await signInMember('ana@example.com');
  const page = await openApp(member, '/profile', (newPage) =>
    failRequests(newPage, `/users/${member.account.id}`),
  );
  await captureLoadedScreen(page, "This didn't load", 'profile-error');

  await page.goto(`/u/${createUniqueHandle()}`);
  await captureLoadedScreen(page, "This isn't available", 'profile-unavailable');
});

test('Saved while offline', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/profile');
  const savedTab = page.getByRole('tab', { name: 'Saved' });
  await savedTab.click();
  await page.getByRole('checkbox', { name: 'Save', checked: true }).first().waitFor();
  await savedTab.evaluate((tab) => tab.scrollIntoView());
  await page.context().setOffline(true);
  await captureLoadedScreen(page, 'Offline', 'profile-saved-offline');
});

test("a new member's empty lists", async ({ openApp }) => {
  const member = await createMember();
  const profilePath = `/users/${member.account.id}`;
  const page = await openApp(member, `${profilePath}/following`);
  await captureLoadedScreen(page, 'Not following anyone yet', 'profile-following-empty');

  await page.goto('/settings/blocked');
  await captureLoadedScreen(page, "You haven't blocked anyone", 'people-blocked-empty');

  await page.goto(`${profilePath}/reputation`);
  await captureLoadedScreen(page, 'No points yet', 'reputation-empty');
});

test('reputation while loading', async ({ openApp }) => {
  const member = await signInMember('ana@example.com');
  const profilePath = `/users/${member.account.id}`;
  const page = await openApp(member, `${profilePath}/reputation`, (newPage) =>
    holdRequests(newPage, profilePath),
  );
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'reputation-loading');
});
