import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InertView } from './InertView';

interface TabPanelsProps<Key extends string> {
  selectedKey: Key;
  panels: Record<Key, ReactNode>;
}

/** Mounts each panel when it is first selected and then keeps it, so its list keeps its position. */
export function TabPanels<Key extends string>({ selectedKey, panels }: TabPanelsProps<Key>) {
  const [mountedKeys, setMountedKeys] = useState([selectedKey]);
  if (!mountedKeys.includes(selectedKey)) setMountedKeys([...mountedKeys, selectedKey]);

  return (
    <View style={styles.container}>
      {mountedKeys.map((key) => (
        <InertView
          key={key}
          isInert={key !== selectedKey}
          style={[StyleSheet.absoluteFill, key !== selectedKey && styles.hidden]}
        >
          {panels[key]}
        </InertView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // display: 'none' would give the list a zero size and reset its layout.
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
