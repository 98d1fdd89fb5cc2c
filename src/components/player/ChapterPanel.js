/** @import {SteadyEpisode} from './steadyEpisode.js' */
import {ScrollView, View} from 'react-native';
import {useStrings} from '../strings/index.js';
import {makeStyles, radius, space} from '../theme.js';
import {Cover} from '../ui/Cover.js';
import {Text} from '../ui/Text.js';
import {ChapterList} from './ChapterList.js';

/** @param {{episode: SteadyEpisode}} props */
export function ChapterPanel({episode}) {
  const styles = useStyles();
  const t = useStrings();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.cover}>
        <Cover title={episode.title} height={128} />
      </View>
      <Text headingLevel={2} variant="heading">
        {t.player.chapters}
      </Text>
      <ChapterList language={episode.language} />
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  content: {gap: space.sm, padding: space.xl},
  cover: {
    marginBottom: space.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.lg,
  },
}));
