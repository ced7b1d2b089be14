import { Children, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Layout';

/** Two buttons of equal width, which stack when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactElement[] }) {
  return (
    <Row gap="sm" wrap>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
