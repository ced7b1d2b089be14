import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch } from '../../store/hooks';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';
import type { Draft } from './draftsSlice';
import { deleteDraft } from './draftThunks';
import { useDraftSummary } from './useDraftSummary';

export const DraftRow = memo(function DraftRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const { title, subtitle, hasFailure, isPublishing } = useDraftSummary(draft);
  const { type } = draft.values;

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('create.draft.deleteTitle'),
      description: t('create.draft.deleteDescription', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(deleteDraft(draft.id));
  }

  return (
    <Row>
      <Column flex={1}>
        <ListRow
          icon={hasFailure ? 'alert-circle-outline' : CONTRIBUTION_ICONS[type]}
          iconColor={hasFailure ? 'danger' : 'accent'}
          title={title}
          subtitle={subtitle}
          trailing={null}
          // The submitted values are already fixed, so an edit would be lost.
          isDisabled={isPublishing}
          onPress={() => openScreen('Compose', { type, draftId: draft.id })}
        />
      </Column>
      <IconButton
        icon="trash-can-outline"
        size={20}
        color="textSecondary"
        label={t('create.draft.delete', { title })}
        isDisabled={isPublishing}
        onPress={() => void confirmDeletion()}
      />
    </Row>
  );
});
