/** @import {Sense} from '../../src/api/core/words.js' */
/** @import {Variant} from '../../src/api/dictionary/store.js' */
/** @import {Sources} from './download.js' */
import {DatabaseSync} from 'node:sqlite';
import {packEntry} from '../../src/api/dictionary/store.js';
import {englishEntries} from './english/entries.js';
import {englishForms} from './english/forms.js';
import {displayedSenses, displayedVariants} from './japanese/display.js';
import {parseEdict} from './japanese/edict.js';
import {japaneseForms} from './japanese/forms.js';
import {loadUsualReadings} from './japanese/ipadic.js';

const SCHEMA = `
  CREATE TABLE entries (id INTEGER PRIMARY KEY, packed TEXT);
  CREATE TABLE japaneseForms (
    key TEXT, entryId INTEGER, kind TEXT, variant INTEGER, sense INTEGER, intransitive INTEGER, cost INTEGER,
    PRIMARY KEY (key, entryId, kind)
  ) WITHOUT ROWID;
  CREATE TABLE englishForms (
    key TEXT, entryId INTEGER, partOfSpeech TEXT, inflection TEXT, capitalized INTEGER, cost INTEGER,
    PRIMARY KEY (key, entryId, partOfSpeech, inflection)
  ) WITHOUT ROWID;
`;

/**
 * @param {string} file
 * @param {Sources} sources
 */
export async function writeDatabase(file, sources) {
  const db = new DatabaseSync(file);
  db.exec(`PRAGMA journal_mode = OFF; PRAGMA cache_size = -100000; ${SCHEMA} BEGIN`);
  const insertEntry = db.prepare('INSERT INTO entries (packed) VALUES (?)');
  const insertJapanese = db.prepare('INSERT INTO japaneseForms VALUES (?, ?, ?, ?, ?, ?, ?)');
  const insertEnglish = db.prepare('INSERT OR IGNORE INTO englishForms VALUES (?, ?, ?, ?, ?, ?)');
  /** @type {(variants: Variant[], senses: Sense[]) => number | bigint} */
  const addEntry = (variants, senses) => insertEntry.run(packEntry({variants, senses})).lastInsertRowid;

  const edict = parseEdict(sources.edict, await loadUsualReadings());
  for (const entry of edict) {
    const variants = displayedVariants(entry);
    const id = addEntry(variants, displayedSenses(entry));
    for (const {key, kind, variant, sense, intransitive, cost} of japaneseForms(entry, variants)) {
      insertJapanese.run(key, id, kind, variant, sense, intransitive, Math.round(cost));
    }
  }
  for (const entry of englishEntries(edict, sources.freedict)) {
    const senses = entry.uses.map(({partOfSpeech, glosses}) => ({partsOfSpeech: [partOfSpeech], glosses}));
    const id = addEntry([[entry.headword]], senses);
    for (const {key, partOfSpeech, inflection, capitalized, cost} of englishForms(entry)) {
      insertEnglish.run(key, id, partOfSpeech, inflection, capitalized, Math.round(cost));
    }
  }
  db.exec('COMMIT; VACUUM');
  db.close();
}
