import { api } from '../src/api/api';
import type { SessionGrant } from '../src/api/generated';

/** The dev routes answer only for addresses with this suffix. */
export const DEMO_EMAIL_SUFFIX = '@example.com';

interface DemoAccount {
  email: string;
  displayName: string;
  role: string;
}

/** The routes of apps/server/dev/routes.go, which are not part of the contract. */
export const devApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDemoAccounts: build.query<DemoAccount[], undefined>({ query: () => '/dev/accounts' }),
    getLatestCode: build.query<{ code: string } | null, { email: string }>({
      query: (params) => ({ url: '/dev/latest-code', params }),
    }),
    createDemoSession: build.mutation<SessionGrant, { email: string }>({
      query: (params) => ({ url: '/dev/sessions', method: 'POST', params }),
    }),
  }),
});
