import { useMemo } from 'react';

import { useServices } from '../../services/services';
import { useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/sessionSlice';

/** Returns the URL of a media path, with the bearer header that restricted media requires. */
export function useMediaSource(path: string | undefined) {
  const { apiUrl } = useServices();
  const token = useAppSelector(selectToken);
  return useMemo(
    () =>
      path === undefined || token === null
        ? undefined
        : { uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } },
    [apiUrl, path, token],
  );
}
