/** Where the local server answers for the demo. */
export const DEMO_PATH = '/demo/v1';
