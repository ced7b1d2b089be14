import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '../../src/services/tokenStore';

const TOKEN_KEY = 'goodturn.token';

export const browserTokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
