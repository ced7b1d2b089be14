import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { limits } from '../../api/limits.generated';
import { useToast } from '../../components/Toast';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';

const { minItems: MIN_TAG_COUNT, maxItems: MAX_TAG_COUNT } = limits.ProfileInput.tags;

/** Adds `tag` to the viewer's profile or removes it, within the profile's limits. */
export function useOwnTag(tag: string) {
  const { t } = useTranslation();
  const { handle, displayName, bio, avatarMediaId, tags: currentTags } = useAccount();
  const showToast = useToast();
  const runRequest = useRequest();
  const [updateProfile, { isLoading }] = api.useUpdateProfileMutation();
  const isOwnTag = currentTags.includes(tag);

  function toggleTag() {
    const tags = isOwnTag ? currentTags.filter((ownTag) => ownTag !== tag) : [...currentTags, tag];
    if (tags.length < MIN_TAG_COUNT) {
      showToast(t('discover.tag.tooFew'), 'error');
      return;
    }
    if (tags.length > MAX_TAG_COUNT) {
      showToast(t('discover.tag.tooMany', { value: MAX_TAG_COUNT }), 'error');
      return;
    }
    const profileInput = { handle, displayName, bio, avatarMediaId, tags };
    void runRequest(() => updateProfile({ profileInput }).unwrap(), {
      successMessage: t(isOwnTag ? 'discover.tag.removeSuccess' : 'discover.tag.addSuccess'),
    });
  }

  return { isOwnTag, isSaving: isLoading, toggleTag };
}
