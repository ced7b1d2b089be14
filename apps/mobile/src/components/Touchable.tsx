import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useIsInert } from './InertView';

// Android gives keyboard focus to every accessible view, whatever its tabIndex.
const INERT_PROPS = { accessible: false, tabIndex: -1 } as const;

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const isInert = useIsInert();
  return (
    <Pressable
      {...props}
      {...(isInert && INERT_PROPS)}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
