import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '../src/components/Badge';
import { Chip } from '../src/components/Chip';
import { Row } from '../src/components/Layout';
import { useAppSelector } from '../src/store/hooks';
import { selectToken } from '../src/store/sessionSlice';
import { GUTTER, spacing } from '../src/theme/tokens';
import { DemoAccountsDialog } from './DemoAccountsDialog';
import { useLatestCode } from './useLatestCode';

/** While signed out, shows the demo sign-in and the latest code in the header's unused corner. */
export function DemoAccounts() {
  const isSignedIn = useAppSelector(selectToken) !== null;
  return isSignedIn ? null : <DemoControls />;
}

function DemoControls() {
  const insets = useSafeAreaInsets();
  const code = useLatestCode();
  const [isOpen, setIsOpen] = useState(false);
  const position = { top: insets.top + spacing.xs, right: insets.right + GUTTER };
  return (
    <>
      <Row testID="demo-controls" gap="sm" style={[styles.controls, position]}>
        {code !== undefined && <Badge icon="email-outline" label={code} />}
        <Chip icon="flask-outline" label="Demo accounts" onPress={() => setIsOpen(true)} />
      </Row>
      {isOpen && <DemoAccountsDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ controls: { position: 'absolute' } });
