import type { TokenStore } from '../../services/tokenStore';

export function createMockTokenStore(): TokenStore {
  let storedToken: string | null = null;
  const setToken = (token: string | null) => {
    storedToken = token;
    return Promise.resolve();
  };
  return {
    readToken: () => Promise.resolve(storedToken),
    writeToken: setToken,
    deleteToken: () => setToken(null),
  };
}
