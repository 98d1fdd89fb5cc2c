import {useState} from 'react';
import {InAppBrowser} from './InAppBrowser.js';

/**
 * Render `browser` inside any dialog that is open: iOS cannot show two side by side.
 * @returns {{showPage: (url: string) => void, browser: import('react').ReactNode}}
 */
export function useInAppBrowser() {
  const [url, setUrl] = useState(/** @type {string | null} */ (null));
  return {
    showPage: setUrl,
    browser: url === null ? null : <InAppBrowser url={url} onClose={() => setUrl(null)} />,
  };
}
