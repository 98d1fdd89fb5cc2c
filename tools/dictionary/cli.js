/** `node tools/dictionary/cli.js [--refresh]` */
import {buildDictionary, refreshDictionary} from './index.js';

try {
  const file = await (process.argv.includes('--refresh') ? refreshDictionary() : buildDictionary());
  console.error(`The dictionary is at ${file}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
