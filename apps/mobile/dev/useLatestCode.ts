import { addListener } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import { api } from '../src/api/api';
import { useAppDispatch } from '../src/store/hooks';
import { DEMO_EMAIL_SUFFIX, devApi } from './devApi';

/** Returns the sign-in code that this device last requested, or the name of the log that has it. */
export function useLatestCode(): string | undefined {
  const dispatch = useAppDispatch();
  const [getLatestCode] = devApi.useLazyGetLatestCodeQuery();
  const [code, setCode] = useState<string>();

  useEffect(
    () =>
      dispatch(
        addListener({
          matcher: api.endpoints.requestSignInCode.matchFulfilled,
          effect: async ({ meta }) => {
            const { email } = meta.arg.originalArgs.codeRequest;
            const result = email.endsWith(DEMO_EMAIL_SUFFIX)
              ? await getLatestCode({ email })
              : null;
            setCode(result?.data?.code ?? 'See server log');
          },
        }),
      ),
    [dispatch, getLatestCode],
  );
  return code;
}
