/** @import {Language} from '../../api/core/types.js' */
import {Platform} from 'react-native';

/**
 * Marks text with its language, so that kanji get Japanese glyphs and a screen reader the right voice.
 * @param {Language} language
 * @returns {{props: object, style: import('react-native').TextStyle}}
 */
export const languageProps = language => ({
  props: {accessibilityLanguage: language},
  style: language === 'ja' && Platform.OS === 'ios' ? {fontFamily: 'Hiragino Sans'} : {},
});
