import {StyleSheet, View} from 'react-native';
import {retryEpisode} from '../../reducers/episodes.js';
import {selectPlaybackFailure} from '../../reducers/player.js';
import {useAppSelector, useAttempt} from '../hooks.js';
import {useAppNavigation} from '../navigation/routes.js';
import {useStrings} from '../strings/index.js';
import {space} from '../theme.js';
import {Button} from '../ui/Button.js';
import {FailureNotice} from '../ui/Notice.js';

/** @param {{episodeId: string}} props */
export function PlaybackFailure({episodeId}) {
  const t = useStrings();
  const attempt = useAttempt();
  const navigation = useAppNavigation();
  const failure = useAppSelector(selectPlaybackFailure);

  async function recordAgain() {
    if (await attempt(retryEpisode({id: episodeId}))) {
      navigation.replace('Progress', {episodeId});
    }
  }

  return (
    failure && (
      <View style={styles.margin}>
        <FailureNotice failure={failure}>
          {failure.code === 'audio-missing' && (
            <Button
              testID="record-again"
              label={t.player.recordAgain}
              onPress={recordAgain}
              style={styles.action}
            />
          )}
        </FailureNotice>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  margin: {padding: space.md},
  action: {alignSelf: 'flex-start', marginTop: space.xs},
});
