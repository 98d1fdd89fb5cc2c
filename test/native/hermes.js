/** Takes away what Node has and a tablet lacks, so that a library which needs it fails here too. */
const MISSING = [
  [
    globalThis,
    ['Buffer', 'CompressionStream', 'DecompressionStream', 'MessageChannel', 'WebAssembly', 'crypto'],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
  ],
];

for (const [owner, names] of MISSING) {
  names.forEach(name => delete owner[name]);
}
