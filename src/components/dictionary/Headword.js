/** @import {Entry} from '../../api/core/words.js' */
import {StyleSheet, View} from 'react-native';
import {space} from '../theme.js';
import {Text} from '../ui/Text.js';

/** Longer headwords would fill the sheet at the largest size. */
const MAX_LARGE_LENGTH = {en: 14, ja: 7};

/** @param {{entry: Entry, large: boolean}} props */
export function Headword({entry: {language, headword, readings}, large}) {
  const [reading = headword] = readings;
  const fitsLarge = large && headword.length <= MAX_LARGE_LENGTH[language];
  return (
    <View style={styles.row}>
      <Text
        testID="headword"
        headingLevel={2}
        variant={fitsLarge ? 'display' : 'title'}
        language={language}
        selectable
        style={styles.word}
      >
        {headword}
      </Text>
      {reading !== headword && (
        <Text testID="reading" color="softInk" language={language} selectable style={styles.word}>
          {reading}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md},
  word: {flexShrink: 1},
});
