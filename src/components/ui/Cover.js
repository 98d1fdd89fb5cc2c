import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {coverTints, radius, useColors, useScheme} from '../theme.js';
import {Text} from './Text.js';

/* eslint-disable no-bitwise -- hashing is done in 32-bit integers. */
/**
 * Numbers from 0 to 1 that depend only on the text.
 * @param {string} text
 */
function seededBy(text) {
  let state = [...text].reduce((hash, char) => Math.imul(hash ^ char.charCodeAt(0), 16777619), 2166136261);
  return () => (state = Math.imul(state ^ (state >>> 15), 2246822519) + 1) / 2 ** 32 + 0.5;
}
/* eslint-enable no-bitwise */

/** @param {string} title */
function designOf(title) {
  const random = seededBy(title);
  random();
  const tint = coverTints[Math.floor(random() * coverTints.length) % coverTints.length];
  const initial = (title.match(/\p{L}\p{M}*/u) ?? title.match(/\S/u))?.[0].toUpperCase() ?? '';
  return {tint, initial, random};
}

/** @param {string} title */
export const coverTint = title => designOf(title).tint;

const RULES = [20, 40, 60, 80].map(y => `M0 ${y}H600`).join('');

/**
 * An episode's picture, drawn from its title: a ruled index card with an initial and a highlighted waveform.
 * A square one shows the initial alone.
 */
export const Cover = memo(
  /** @param {{title: string, height: number, square?: boolean}} props */
  function CoverArt({title, height, square = false}) {
    const colors = useColors();
    const scheme = useScheme();
    const {tint, initial, random} = designOf(title);
    const barCount = 13 + Math.floor(random() * 4);
    const bars = Array.from({length: barCount}, (_, i) => {
      const reach = 2 + random() * 13 * Math.sin(((i + 1) / (barCount + 1)) * Math.PI);
      return `M${92 + i * 7} ${50 - reach}v${reach * 2}`;
    });
    const frame = square
      ? [styles.square, {width: height, backgroundColor: tint.stroke}]
      : {backgroundColor: tint[scheme]};
    const initialSize = {
      width: square ? height : height * 0.82,
      fontSize: height * 0.46,
      lineHeight: height * 0.7,
    };

    return (
      <View aria-hidden style={[styles.cover, frame, {height}]}>
        {!square && (
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 600 100"
            preserveAspectRatio="xMinYMid slice"
            style={StyleSheet.absoluteFill}
          >
            <Path d={RULES} stroke={colors.ink} strokeOpacity={0.1} strokeWidth={0.7} />
            <Path d={`M82 30h${barCount * 7 + 18}l-5 40H77z`} fill={tint.stroke} />
            <Path d={bars.join('')} stroke={colors.onMarker} strokeWidth={3.2} strokeLinecap="round" />
          </Svg>
        )}
        <Text
          variant="display"
          language="ja"
          color={square ? 'onMarker' : 'ink'}
          allowFontScaling={false}
          style={[styles.initial, initialSize]}
        >
          {initial}
        </Text>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  cover: {justifyContent: 'center', overflow: 'hidden'},
  square: {borderRadius: radius.md},
  initial: {textAlign: 'center'},
});
