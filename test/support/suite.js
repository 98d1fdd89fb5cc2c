import {after, afterEach} from 'node:test';
import {startSite} from './browser.js';

/** One site for a test file. Faults set by one test do not reach the next. */
export async function siteForSuite(options) {
  const site = await startSite(options);
  afterEach(() => site.standIn.clearFaults());
  after(site.close);
  return site;
}
