import { Dialog } from '../src/components/Dialog';
import { FieldError } from '../src/components/Field';
import { IconButton } from '../src/components/IconButton';
import { Column, Row } from '../src/components/Layout';
import { ListRow } from '../src/components/ListRow';
import { RowsSkeleton } from '../src/components/Skeleton';
import { Text } from '../src/components/Text';
import { useAppDispatch } from '../src/store/hooks';
import { startSession } from '../src/store/session';
import { devApi } from './devApi';

const TITLE = 'Demo accounts';

/** A Dialog, because a Sheet requires the navigator, and dev overlays render outside it. */
export function DemoAccountsDialog({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const accounts = devApi.useListDemoAccountsQuery(undefined);
  const [createDemoSession, session] = devApi.useCreateDemoSessionMutation();

  async function signIn(email: string) {
    const { data: grant } = await createDemoSession({ email });
    if (grant) await dispatch(startSession(grant));
  }

  return (
    <Dialog label={TITLE} onDismiss={onClose}>
      <Column gap="xs">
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
      </Column>
    </Dialog>
  );
}
