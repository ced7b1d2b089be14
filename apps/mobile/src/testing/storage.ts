import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Returns every key and value in AsyncStorage as one string. */
export async function readStorage(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}

export function waitForStoredText(text: string) {
  return waitFor(async () => expect(await readStorage()).toContain(text));
}
