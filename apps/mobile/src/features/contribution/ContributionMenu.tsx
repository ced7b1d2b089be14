import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { removeCachedEntity } from '../../api/cachedEntities';
import type { Contribution } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import type { IconColor } from '../../components/Icon';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch } from '../../store/hooks';
import { useSafetyActions } from '../people/useSafetyActions';
import { describeType } from './contributionText';
import { useRemovalAction } from './useRemovalAction';

interface ContributionMenuProps {
  contribution: Contribution;
  color?: IconColor;
  /** Called after the author deletes the contribution or a moderator removes it. */
  onRemoved?: () => void;
}

export function ContributionMenu({ contribution, color, onRemoved }: ContributionMenuProps) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [deleteContribution] = api.useDeleteContributionMutation();
  const { id, author, community } = contribution;
  const isOwn = useAccount().id === author.id;
  const isRemoved = contribution.state === 'removed';
  const target = { targetType: 'contribution', targetId: id } as const;
  const safetyActions = useSafetyActions(author, target);

  function handleRemoved() {
    dispatch(removeCachedEntity(id));
    // Its Detail can be open in a tablet's other pane, or lower in the stack.
    dispatch(api.util.invalidateTags([{ type: 'Contribution', id }]));
    onRemoved?.();
  }
  const removalAction = useRemovalAction(contribution, target, handleRemoved);

  async function confirmDeletion() {
    const isDeleted = await runRequest(() => deleteContribution({ id }).unwrap(), {
      confirmation: {
        title: t('contribution.delete.title'),
        description:
          contribution.access === 'coins'
            ? t('contribution.delete.paidDescription')
            : t('contribution.delete.description'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      successMessage: t('contribution.delete.success'),
    });
    if (isDeleted) handleRemoved();
  }

  return (
    <ActionMenu
      title={describeType(t, contribution)}
      color={color}
      actions={[
        community !== undefined && {
          label: t('contribution.openCommunity', { community: community.name }),
          icon: 'account-group-outline',
          onPress: () => openScreen('Community', { id: community.id }),
        },
        isOwn &&
          !isRemoved && {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onPress: () => openScreen('EditContribution', { id }),
          },
        isOwn &&
          !isRemoved && {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ...safetyActions,
        !isOwn && !isRemoved && removalAction,
      ]}
    />
  );
}
