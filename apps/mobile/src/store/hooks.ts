import { useDispatch, useSelector } from 'react-redux';

import type { createAppStore } from './store';
import type { RootState } from './types';

export const useAppDispatch =
  useDispatch.withTypes<ReturnType<typeof createAppStore>['store']['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
