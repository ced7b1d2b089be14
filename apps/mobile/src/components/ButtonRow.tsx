import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Layout';

/** One or two buttons of equal width, which stack when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="sm" wrap>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
