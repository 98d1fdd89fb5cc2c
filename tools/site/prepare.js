import {buildDictionary} from '../dictionary/index.js';
import {buildPdfReader} from '../pdf-reader/index.js';

/** Builds whichever of the app's two large assets is missing or stale, into .cache/assets. */
export async function prepareAssets() {
  await Promise.all([buildDictionary(), buildPdfReader()]);
}
