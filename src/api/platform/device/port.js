/**
 * @typedef {object} Device
 * @property {() => import('../../core/types.js').Language} language The first preferred language that the app speaks.
 * @property {() => string} newId A UUID.
 * @property {() => Promise<boolean>} isOnline
 * @property {(awake: boolean) => void} keepAwake
 * @property {(listener: (inForeground: boolean) => void) => () => void} onForegroundChange
 * @property {(fileName: string, text: string) => Promise<void>} exportText Through the share sheet or as a download.
 */

export {};
