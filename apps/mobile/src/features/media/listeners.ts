import { Image } from 'expo-image';

import { clearUserData } from '../../store/sessionSlice';
import type { StartListening } from '../../store/types';
import { deleteAllAttachmentFiles } from './uploadAttachment';

export function registerMediaListeners(startListening: StartListening) {
  startListening({
    actionCreator: clearUserData,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(deleteAllAttachmentFiles());
      extra.sharing.deleteSharedFiles();
      // The image cache is keyed by URL, so it would serve restricted photos to the next user.
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  });
}
