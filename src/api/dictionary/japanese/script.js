/** Matches at the start of a text. */
export const JAPANESE_LETTER = /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー〆]/u;

const KANA_DISTANCE = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** @param {string} text */
export const isKana = text => /^[ぁ-ゖゝゞァ-ヾ]*$/.test(text);

/** @param {string} text */
export const toKatakana = text =>
  text.replace(/[ぁ-ゖ]/g, kana => String.fromCharCode(kana.charCodeAt(0) + KANA_DISTANCE));
