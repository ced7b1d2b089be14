import { TextInput } from 'react-native';

/** Fills the gaps between react-native-web and React Native that the app's libraries run into. */
export function patchBrowserGlobals() {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // As on a phone: inputs have no focus ring, multiline inputs grow, and a switch's thumb is white.
  const style = document.createElement('style');
  style.textContent = `
    input, textarea { outline: none; }
    textarea { field-sizing: content; }
    div:has(+ input[role='switch']) { background-color: white !important; }`;
  document.head.append(style);
}
