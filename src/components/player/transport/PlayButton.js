import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {playToggled, selectPlaybackFailure, selectWantsToPlay} from '../../../reducers/player.js';
import {useAppDispatch, useAppSelector} from '../../hooks.js';
import {useStrings} from '../../strings/index.js';
import {makeStyles, radius} from '../../theme.js';
import {IconButton} from '../../ui/IconButton.js';

/** @param {{testID: string, small?: boolean}} props */
export function PlayButton({testID, small = false}) {
  const styles = useStyles();
  const t = useStrings();
  const dispatch = useAppDispatch();
  const wantsToPlay = useAppSelector(selectWantsToPlay);
  const hasNoAudio = useAppSelector(state => selectPlaybackFailure(state)?.code === 'audio-missing');
  return (
    <IconButton
      testID={testID}
      label={wantsToPlay ? t.player.pause : t.player.play}
      glyph={wantsToPlay ? Pause : Play}
      color={small ? 'ink' : 'onPrimary'}
      size={24}
      filled
      disabled={hasNoAudio}
      onPress={() => dispatch(playToggled())}
      style={!small && styles.large}
    />
  );
}

const useStyles = makeStyles(colors => ({
  large: {width: 56, height: 56, borderRadius: radius.round, backgroundColor: colors.primary},
}));
