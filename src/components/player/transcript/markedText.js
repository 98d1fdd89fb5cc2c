import {createContext} from 'react';

/** @typedef {import('react').RefObject<import('react').ComponentRef<typeof import('react-native').View> | null>} ViewRef */

/** The line that holds the marked word puts its text here, for the auto-scroll to measure. */
export const MarkedTextRef = createContext(/** @type {ViewRef} */ ({current: null}));
