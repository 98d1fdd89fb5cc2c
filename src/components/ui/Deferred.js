import {useDeferredValue} from 'react';

/**
 * Mounts its children just after the rest of the screen, in slices that never hold up a frame.
 * @param {{children: import('react').ReactNode}} props
 */
export const Deferred = ({children}) => (useDeferredValue(true, false) ? children : null);
