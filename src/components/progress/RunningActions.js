import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {cancelEpisode} from '../../reducers/episodes.js';
import {useAttempt} from '../hooks.js';
import {useAppNavigation} from '../navigation/routes.js';
import {useStrings} from '../strings/index.js';
import {space} from '../theme.js';
import {Button} from '../ui/Button.js';
import {Notice} from '../ui/Notice.js';
import {Text} from '../ui/Text.js';

/** @param {{episode: import('../../api/core/types.js').Episode, waiting: boolean}} props */
export function RunningActions({episode, waiting}) {
  const t = useStrings();
  const attempt = useAttempt();
  const navigation = useAppNavigation();
  const [cancelling, setCancelling] = useState(false);

  async function cancel() {
    setCancelling(true);
    await attempt(cancelEpisode(episode.id));
    setCancelling(false);
  }

  return (
    <View style={styles.actions}>
      {waiting && <Notice glyph={Clock} title={t.progress.waiting} />}
      <Button
        testID="listen-now"
        large
        kind="primary"
        glyph={Play}
        label={t.progress.listenNow}
        disabled={episode.durationSec === 0}
        onPress={() => navigation.replace('Player', {episodeId: episode.id, autoplay: true})}
      />
      <Button testID="cancel" label={t.common.cancel} busy={cancelling} onPress={cancel} />
      <Text variant="caption" color="softInk" style={styles.note}>
        {t.progress.keepOpen}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({actions: {gap: space.md}, note: {textAlign: 'center'}});
