import {platform} from '../../../src/api/platform/index.js';
import {CONTRACT} from '../index.js';

/** Playwright does the rest from outside the page. */
const OUTSIDE = ['choose', 'setOnline', 'exported', 'service', 'samplePdf'];

const world = {
  ...Object.fromEntries(OUTSIDE.map(name => [name, (...args) => window.actOutside(name, ...args)])),
  // A headless browser never hides its page.
  setForeground(inForeground) {
    Object.defineProperty(document, 'hidden', {value: !inForeground, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  },
};

window.runCase = (port, name) => CONTRACT[port][name].run(platform, world);
