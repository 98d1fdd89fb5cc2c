/** @import {Episode, EpisodeOptions} from '../core/types.js' */
/** @import {Library} from '../library/index.js' */
/** @import {EpisodeSource} from '../pdf/importer.js' */
/** @import {Models} from './access.js' */
import {DEFAULT_VOICES} from '../core/models.js';
import {episodeFolder, scanPath} from '../library/paths.js';
import {insertPages} from '../library/scriptTables.js';
import {stepAfterExtract} from './job.js';

/**
 * @param {EpisodeOptions} options
 * @param {EpisodeSource} source
 * @param {Models & {id: string, demo: boolean}} setup
 * @returns {Episode}
 */
export function newEpisode(
  {title, language, lengthPreset, level, hosts, pageRange, ...options},
  source,
  setup,
) {
  const webResearch = options.webResearch && !setup.demo;
  const research = webResearch ? 'pending' : null;
  const now = new Date().toISOString();
  return {
    ...setup,
    title,
    language,
    lengthPreset,
    level,
    hosts,
    pageRange,
    webResearch,
    research,
    status: 'generating',
    step: 'pages' in source ? stepAfterExtract({research}) : 'extract',
    progress: 0,
    failure: null,
    sourceFileName: source.fileName,
    sourcePageCount: source.pageCount,
    voices: DEFAULT_VOICES,
    linesWritten: 0,
    linesRecorded: 0,
    durationSec: 0,
    lastPositionSec: 0,
    createdAt: now,
    updatedAt: now,
  };
}

/**
 * Stores an episode with its text, or with the copy of its scan: both or neither.
 * @param {Library} library
 * @param {Episode} episode
 * @param {EpisodeSource} source
 */
export async function storeEpisode({episodes, removals, sql}, episode, source) {
  if ('pages' in source) {
    const pagesWithText = source.pages.filter(({text}) => text.trim());
    return episodes.add(episode, insertPages(episode.id, pagesWithText));
  }
  // The copy is due for removal until its episode exists, so a kill between the two leaves no orphan.
  const folder = episodeFolder(episode.id);
  await sql.batch([removals.schedule(folder)]);
  try {
    await source.copyScanTo(scanPath(episode.id));
    await episodes.add(episode, [removals.unschedule(folder)]);
  } catch (error) {
    await removals.finish(folder);
    throw error;
  }
}
