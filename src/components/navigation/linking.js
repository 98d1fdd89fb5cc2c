/**
 * Tablets take no links.
 * @type {import('@react-navigation/native').LinkingOptions<import('./routes.js').Routes> | undefined}
 */
export const linking = undefined;
