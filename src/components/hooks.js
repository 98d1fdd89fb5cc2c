/** @import {Dispatch, RootState} from '../reducers/thunk.js' */
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {toFailure} from '../api/core/errors.js';
import {useStrings} from './strings/index.js';
import {showToast} from './ui/Toasts.js';

/** @type {() => Dispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').TypedUseSelectorHook<RootState>} */
export const useAppSelector = useSelector;

/** Dispatches a thunk, shows a toast if it fails, and says whether it succeeded. */
export function useAttempt() {
  const dispatch = useAppDispatch();
  const t = useStrings();
  return useCallback(
    async (/** @type {import('../reducers/thunk.js').Thunk<unknown>} */ thunk) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        showToast(t.errors[toFailure(error).code].title);
        return false;
      }
    },
    [dispatch, t],
  );
}
