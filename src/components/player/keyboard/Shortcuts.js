/**
 * React Native gives no key events on tablets. There, a keyboard moves from control to control.
 * @type {import('react').FunctionComponent}
 */
export const Shortcuts = () => null;
