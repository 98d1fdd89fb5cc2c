import {AppError} from '../../core/errors.js';
import {MIN_SOURCE_CHARS} from '../../core/limits.js';

export function cleanDocument(rawPages) {
  const pages = rawPages.map(({runs}) =>
    runs
      .map(run => run.text + (run.eol ? ' ' : ''))
      .join('')
      .normalize('NFKC')
      .replace(/(?<=[\u3000-\u9fff]) (?=[\u3000-\u9fff])/g, '')
      .trim(),
  );
  const text = pages.join('');
  if (text.length < MIN_SOURCE_CHARS) {
    throw new AppError('pdf-too-little-text');
  }
  return {pages, language: text.replace(/[^\u3040-\u30ff]/g, '').length > text.length / 10 ? 'ja' : 'en'};
}
