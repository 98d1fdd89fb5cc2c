/**
 * Makes the browser's Back button go back a screen. Every screen keeps the one address, which any static host can serve.
 * @type {typeof import('./linking.js').linking}
 */
export const linking = {
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};
