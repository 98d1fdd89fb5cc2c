import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import {retryEpisode} from '../../reducers/episodes.js';
import {useAttempt} from '../hooks.js';
import {useAppNavigation} from '../navigation/routes.js';
import {useStrings} from '../strings/index.js';
import {space} from '../theme.js';
import {Button} from '../ui/Button.js';
import {ButtonRow} from '../ui/ButtonRow.js';

/** @param {{episode: import('../../api/core/types.js').Episode, onDelete: () => void}} props */
export function CardActions({episode, onDelete}) {
  const t = useStrings();
  const navigation = useAppNavigation();
  const attempt = useAttempt();

  if (episode.status === 'generating' && episode.durationSec > 0) {
    return (
      <View style={styles.actions}>
        <Button
          kind="marker"
          glyph={Play}
          label={t.progress.listenNow}
          onPress={() => navigation.navigate('Player', {episodeId: episode.id, autoplay: true})}
        />
      </View>
    );
  }
  if (episode.status === 'cancelled') {
    return (
      <View style={styles.actions}>
        <ButtonRow>
          <Button label={t.progress.startAgain} onPress={() => attempt(retryEpisode({id: episode.id}))} />
          <Button kind="danger" label={t.common.delete} onPress={onDelete} />
        </ButtonRow>
      </View>
    );
  }
  return null;
}

const styles = StyleSheet.create({actions: {paddingHorizontal: space.lg, paddingBottom: space.lg}});
