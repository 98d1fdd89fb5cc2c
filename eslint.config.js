import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

/** Imports run components -> reducers -> api, and the upper two see only api/core. */
const forbidImports = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});
const components = {regex: '/components/', message: 'Imports run components -> reducers -> api.'};
const reducers = {regex: '/reducers/', message: 'Imports run components -> reducers -> api.'};
const apiBeyondCore = {regex: '/api/(?!core/)', message: 'Only api/core is shared; thunks get the rest.'};
const outsideSrc = {regex: '^\\.\\./.*\\b(tools|test)/', message: 'The app never imports tools or tests.'};
const react = {regex: '^(react|react-native|react-redux|@reduxjs/.*)$', message: 'Use a platform port.'};

export default [
  {ignores: ['.cache/', 'dist/', 'ios/', 'android/']},
  ...reactNative,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-undef': 'error',
      'no-unused-vars': 'error',
      'no-void': 'off',
    },
  },
  {files: ['**/*.web.js', 'web/**'], languageOptions: {globals: globals.browser}},
  {files: ['tools/**', 'bin/**', 'test/**', '*.config.*'], languageOptions: {globals: globals.node}},
  {files: ['test/browser/**', 'tools/bench/**'], languageOptions: {globals: globals.browser}},
  {files: ['src/components/**'], rules: forbidImports(apiBeyondCore, outsideSrc)},
  {files: ['src/reducers/**'], rules: forbidImports(components, apiBeyondCore, outsideSrc)},
  {files: ['src/api/**'], rules: forbidImports(components, reducers, outsideSrc, react)},
  {files: ['src/api/platform/**'], rules: forbidImports(components, reducers, outsideSrc)},
];
