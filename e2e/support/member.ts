import { randomUUID } from 'node:crypto';

import type {
  Account,
  Contribution,
  ContributionInput,
  ProfileInput,
  SessionGrant,
} from '../../apps/mobile/src/api/generated';
import { API_URL } from './environment';

async function sendRequest<Result>(
  method: string,
  path: string,
  body?: object,
  token = '',
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  // The caller names the operation's generated response type.
  return (text ? JSON.parse(text) : undefined) as Result;
}

/** A signed-in account that arranges a test's data through the API. */
export class Member {
  constructor(
    readonly token: string,
    readonly account: Account,
  ) {}

  sendRequest<Result = undefined>(method: string, path: string, body?: object) {
    return sendRequest<Result>(method, path, body, this.token);
  }

  publishContribution(input: Partial<ContributionInput>) {
    return this.sendRequest<Contribution>('POST', '/contributions', {
      id: randomUUID(),
      type: 'text',
      audience: 'public',
      ...input,
    });
  }

  followMember(member: Member) {
    return this.sendRequest('PUT', `/users/${member.account.id}/follow`);
  }
}

export function createUniqueHandle(): string {
  return `member_${randomUUID().slice(0, 8)}`;
}

/** Opens a session for a seeded address, or for a new account that is not onboarded. */
export async function signInMember(email: string): Promise<Member> {
  const { token, account } = await sendRequest<SessionGrant>(
    'POST',
    `/dev/sessions?email=${email}`,
  );
  return new Member(token, account);
}

export async function createMember(profile: Partial<ProfileInput> = {}): Promise<Member> {
  const handle = createUniqueHandle();
  const member = await signInMember(`${handle}@example.com`);
  const input: ProfileInput = {
    handle,
    displayName: 'Noor Haddad',
    tags: ['bookbinding'],
    ...profile,
  };
  return new Member(member.token, await member.sendRequest<Account>('PUT', '/me/profile', input));
}

export async function readLatestCode(email: string): Promise<string> {
  const { code } = await sendRequest<{ code: string }>('GET', `/dev/latest-code?email=${email}`);
  return code;
}

async function createMemberWithRole(role: 'creators' | 'staff', profile?: Partial<ProfileInput>) {
  const member = await createMember(profile);
  await sendRequest('POST', `/dev/${role}?email=${member.account.email}`);
  return signInMember(member.account.email);
}

export function createCreator(profile?: Partial<ProfileInput>): Promise<Member> {
  return createMemberWithRole('creators', profile);
}

export function createStaff(profile?: Partial<ProfileInput>): Promise<Member> {
  return createMemberWithRole('staff', profile);
}
