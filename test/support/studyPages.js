const SUBJECTS = ['leaf', 'root', 'stem', 'seed', 'flower', 'fruit', 'cell', 'membrane', 'enzyme', 'pigment'];
const ACTIONS = ['stores', 'moves', 'absorbs', 'releases', 'balances', 'measures', 'filters'];
const THINGS = [
  'water',
  'sugar',
  'light',
  'oxygen',
  'nitrogen',
  'heat',
  'salt',
  'starch',
  'carbon',
  'iron',
  'energy',
];

/** Pages of English, about 300 words each, in which no sentence comes twice. */
export const studyPages = (count = 10) =>
  Array.from({length: count}, (_, pageIndex) => ({
    page: pageIndex + 1,
    text: Array.from({length: 25}, (__, index) => {
      const n = pageIndex * 25 + index;
      const [subject, action, thing] = [SUBJECTS, ACTIONS, THINGS].map(words => words[n % words.length]);
      return `The ${subject} of the plant ${action} ${thing} when the weather changes quickly.`;
    }).join(' '),
  }));
