/** @param {string} url */
const showPage = url => void window.open(url, '_blank', 'noopener,noreferrer');

/** @type {typeof import('./useInAppBrowser.js').useInAppBrowser} */
export const useInAppBrowser = () => ({showPage, browser: null});
