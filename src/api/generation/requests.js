/** @import {Episode, Language, Line, ResearchSource, SourcePage} from '../core/types.js' */
/** @import {ChapterOutline} from '../library/scriptTables.js' */
/** @import {TextRequest} from '../openai/responses.js' */
/** @import {Schema} from './schemas.js' */
import {LENGTH_MINUTES, MAX_RESEARCH_SOURCES} from '../core/limits.js';
import {SCAN_PROMPT, SEARCH_PROMPT, TOPIC_PROMPT, TRANSLATIONS_PROMPT, scriptPrompt} from './prompts.js';
import * as schemas from './schemas.js';

/**
 * In English words. The opening's lines start short and grow, so that the first is heard at once and each
 * is recorded before the one ahead of it has been played.
 */
const MAX_WORDS = {
  opening: {hook: 7, curiosity: 14, goal: 28, lead: 16},
  standard: {A: 45, B: 25},
  easy: {A: 28, B: 16},
  close: {A: 24, B: 24},
  outline: {maxPerTitle: 6, maxPerKeyPoint: 8},
};
const UNITS_PER_WORD = {en: 1, ja: 2};

// Several times what a good answer needs, reasoning included. They bound the cost of one that runs away.
const MAX_OUTPUT_TOKENS = 12_000;
const MAX_SCAN_OUTPUT_TOKENS = 64_000;

/**
 * @param {Record<string, number>} wordLimits
 * @param {Language} language
 */
const inUnits = (wordLimits, language) =>
  Object.fromEntries(
    Object.entries(wordLimits).map(([name, words]) => [name, words * UNITS_PER_WORD[language]]),
  );

/** @param {Episode} episode */
const styleOf = ({language, hosts, level, demo}) => ({
  language,
  hosts,
  level,
  unit: language === 'en' ? 'words' : 'characters',
  translateTo: demo ? null : {en: 'ja', ja: 'en'}[language],
});

/**
 * @param {object} data
 * @param {string} [fileId]
 * @returns {TextRequest['input']}
 */
const userMessage = (data, fileId) => [
  {
    role: 'user',
    content: [
      ...(fileId ? [/** @type {const} */ ({type: 'input_file', file_id: fileId})] : []),
      {type: 'input_text', text: JSON.stringify(data)},
    ],
  },
];

/**
 * @param {string} name
 * @param {Schema} schema
 * @param {string} instructions
 * @param {object} data
 * @param {string} [fileId]
 * @returns {TextRequest}
 */
const structured = (name, schema, instructions, data, fileId) => ({
  instructions,
  input: userMessage(data, fileId),
  text: {format: {type: 'json_schema', name, strict: true, schema}},
  max_output_tokens: fileId ? MAX_SCAN_OUTPUT_TOKENS : MAX_OUTPUT_TOKENS,
});

/**
 * @param {Episode} episode
 * @param {{chapterCount: number, pages: SourcePage[], correction?: string}} data
 */
export const planRequest = (episode, data) =>
  structured('plan', schemas.planSchema({translated: !episode.demo}), scriptPrompt('plan', episode), {
    ...styleOf(episode),
    title: episode.title,
    minutes: LENGTH_MINUTES[episode.lengthPreset],
    maxPerLine: inUnits(MAX_WORDS.opening, episode.language),
    ...inUnits(MAX_WORDS.outline, episode.language),
    ...data,
  });

/**
 * @param {Episode} episode
 * @param {{chapterCount: number, existingChapters: ChapterOutline[], pages: SourcePage[], correction?: string}} data
 */
export const outlineRequest = (episode, data) =>
  structured('outline', schemas.outlineSchema, scriptPrompt('outline', episode), {
    ...styleOf(episode),
    title: episode.title,
    ...inUnits(MAX_WORDS.outline, episode.language),
    ...data,
  });

/**
 * What the writer of an opening, a chapter or a close works from.
 * @typedef {{task: 'opening', title: string, pages: SourcePage[]}
 *   | {task: 'chapter', chapter: ChapterOutline, chapterNumber: number, outline: Omit<ChapterOutline, 'pages'>[],
 *       opening: string[], pages: SourcePage[], sources: Omit<ResearchSource, 'url'>[]}
 *   | {task: 'close', script: {title: string, pages: number[], lines: string[]}[]}} Material
 */

/**
 * @param {Episode} episode
 * @param {Material} material
 * @param {{written: Pick<Line, 'speaker' | 'text'>[], budget: number, correction?: string}} progress
 */
export function turnsRequest(episode, {task, ...material}, progress) {
  const schema = schemas.turnsSchema({
    hosts: episode.hosts,
    owesReply: progress.written.at(-1)?.speaker === 'A',
    translated: !episode.demo,
    sourced: 'sources' in material && material.sources.length > 0,
  });
  return structured(task, schema, scriptPrompt(task, episode), {
    ...styleOf(episode),
    maxPerLine: inUnits(MAX_WORDS[task === 'chapter' ? episode.level : 'close'], episode.language),
    ...material,
    ...progress,
  });
}

/**
 * @param {Episode} episode
 * @param {{id: number, text: string}[]} lines
 */
export const translationsRequest = (episode, lines) =>
  structured('translations', schemas.translationsSchema, TRANSLATIONS_PROMPT, {...styleOf(episode), lines});

/**
 * @param {Episode} episode
 * @param {Line} line
 */
export const rewordingRequest = (episode, {speaker, text}) =>
  structured('rewording', schemas.rewordingSchema, scriptPrompt('rewording', episode), {
    ...styleOf(episode),
    maxPerLine: inUnits(MAX_WORDS[episode.level], episode.language),
    line: {speaker, text},
  });

/**
 * @param {Episode} episode
 * @param {SourcePage[]} pages
 */
export const topicRequest = ({language, title}, pages) =>
  structured('topic', schemas.topicSchema, TOPIC_PROMPT, {language, title, pages});

/**
 * Asks for prose, because citations come back empty under a schema.
 * @param {Episode} episode
 * @param {string} topic
 * @returns {TextRequest}
 */
export const searchRequest = ({language}, topic) => ({
  instructions: SEARCH_PROMPT,
  input: userMessage({language, topic, maxSources: MAX_RESEARCH_SOURCES}),
  tools: [{type: 'web_search'}],
  tool_choice: 'required',
  max_tool_calls: 3,
  max_output_tokens: MAX_OUTPUT_TOKENS,
});

/**
 * @param {string} fileId
 * @param {{firstPage: number, lastPage: number | null, maxCharacters: number}} data
 */
export const scanRequest = (fileId, data) =>
  structured('pages', schemas.pagesSchema, SCAN_PROMPT, data, fileId);
