import {StyleSheet} from 'react-native';

const LATIN = '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto';
const {style} = StyleSheet.create({
  style: {fontFamily: `${LATIN}, "Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", sans-serif`},
});

/** @type {typeof import('./languageProps.js').languageProps} */
export const languageProps = language => ({props: {lang: language}, style});
