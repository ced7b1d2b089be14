import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../../components/Layout';

/** Multiplied by the font scale. */
const MIN_USER_LINE_WIDTH = 144;

/** A UserLine and its button, which wraps to its own line when large text needs the width. */
export function UserActionLine({ action, children }: { action: ReactNode; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="sm" justify="flex-end">
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_USER_LINE_WIDTH * fontScale }}>
        {children}
      </View>
      {action}
    </Row>
  );
}
