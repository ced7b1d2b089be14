import { AccessibilityInfo, Appearance, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

/** Fills the gaps between react-native-web and React Native that the app runs into. */
export function patchBrowserGlobals() {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // NetInfo listens only to navigator.connection, which Chromium's headless shell never notifies.
  if ('connection' in navigator && navigator.connection instanceof EventTarget) {
    const { connection } = navigator;
    for (const eventType of ['online', 'offline']) {
      window.addEventListener(eventType, () => connection.dispatchEvent(new Event('change')));
    }
  }

  // As on a phone, an inactive tab leaves the focus order instead of staying behind the active one.
  enableScreens();

  // A page cannot move a screen reader's cursor without also moving the keyboard focus.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });

  // A page has no system dialogs to recolor.
  Object.assign(Appearance, { setColorScheme: () => undefined });

  // As on a phone: inputs have no focus ring, multiline inputs grow, and a switch's thumb is white.
  const style = document.createElement('style');
  style.textContent = `
    input, textarea { outline: none; }
    textarea { field-sizing: content; }
    div:has(+ input[role='switch']) { background-color: white !important; }`;
  document.head.append(style);
}
