/**
 * What passes in Chromium and Node, but is missing from Hermes and React Native, or too new to rely on there.
 * @import {Linter} from 'eslint'
 */

const message = 'Tablets cannot rely on this.';

/** Globals that React Native's own lint preset allows, although they are hollow or missing on a tablet. */
const HOLLOW_GLOBALS = ['alert', 'document', 'navigator', 'window', '__dirname'];

/** Globals that tablets have and the preset does not list. Any other is caught by `no-undef`. */
const EXTRA_GLOBALS = ['AbortSignal', 'TextDecoder', 'TextEncoder', 'atob', 'btoa', 'performance'];

export const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Iterator: ['from'],
  Promise: ['try'],
  RegExp: ['escape'],
  URL: ['createObjectURL'],
  Uint8Array: ['fromBase64', 'fromHex'],
  globalThis: ['crypto', 'document', 'localStorage', 'WebAssembly'],
};

export const MISSING_METHODS = ['toSorted', 'toBase64', 'toHex', 'isWellFormed', 'toWellFormed'];

const MAKES_ITERATOR = `[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]`;
const HELPS_ITERATOR = `[callee.property.name=/^(map|filter|find|some|every|forEach|reduce|flatMap|take|drop|toArray)$/]`;

const MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
  `CallExpression${MAKES_ITERATOR}${HELPS_ITERATOR}:not([callee.object.callee.object.name="Object"])`,
  'MetaProperty[meta.name="import"]',
  'AwaitExpression:not(:function AwaitExpression)',
];

/** @type {Linter.Config} */
export const hermes = {
  languageOptions: {globals: Object.fromEntries(EXTRA_GLOBALS.map(name => [name, 'readonly']))},
  rules: {
    'no-restricted-globals': [
      'error',
      ...['SharedArrayBuffer', 'Atomics', ...HOLLOW_GLOBALS].map(name => ({name, message})),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATICS).flatMap(([object, names]) =>
        names.map(property => ({object, property, message})),
      ),
      ...MISSING_METHODS.map(property => ({property, message})),
    ],
    'no-restricted-syntax': ['error', ...MISSING_SYNTAX.map(selector => ({selector, message}))],
  },
};
