import { Modal, ScrollView, StyleSheet } from 'react-native';

import { FieldError } from '../src/components/Field';
import { IconButton } from '../src/components/IconButton';
import { Card, Row } from '../src/components/Layout';
import { ListRow } from '../src/components/ListRow';
import { RowsSkeleton } from '../src/components/Skeleton';
import { Text } from '../src/components/Text';
import { useAppDispatch } from '../src/store/hooks';
import { startSession } from '../src/store/session';
import { fixedColors } from '../src/theme/colors';
import { radius, spacing } from '../src/theme/tokens';
import { devApi } from './devApi';

const TITLE = 'Demo accounts';

/** A Modal, because a Sheet requires the navigator, and dev overlays render outside it. */
export function DemoAccountsDialog({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const accounts = devApi.useListDemoAccountsQuery(undefined);
  const [createDemoSession, session] = devApi.useCreateDemoSessionMutation();

  async function signIn(email: string) {
    const { data: grant } = await createDemoSession({ email });
    if (grant) await dispatch(startSession(grant));
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={TITLE}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <Card gap="xs" style={styles.dialog}>
          <Row justify="space-between">
            <Text role="heading" variant="title">
              {TITLE}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {(accounts.isError || session.isError) && (
            <FieldError message="The dev server did not answer. It may still be starting." />
          )}
          {accounts.isLoading && <RowsSkeleton />}
          {accounts.data?.map(({ email, displayName, role }) => (
            <ListRow
              key={email}
              title={displayName}
              subtitle={role}
              isDisabled={session.isLoading}
              onPress={() => void signIn(email)}
            />
          ))}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: fixedColors.backdrop },
  centered: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  dialog: { width: '100%', maxWidth: 380, alignSelf: 'center', borderRadius: radius.sheet },
});
