import Repeat1 from 'lucide-react-native/icons/repeat-1';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useState} from 'react';
import {View} from 'react-native';
import {lineRepeated, lineStepped} from '../../../reducers/player.js';
import {useAppDispatch} from '../../hooks.js';
import {useStrings} from '../../strings/index.js';
import {makeStyles, radius, space, useLayout} from '../../theme.js';
import {IconButton} from '../../ui/IconButton.js';
import {PlayButton} from './PlayButton.js';
import {ScrubBar} from './ScrubBar.js';
import {SkipButton} from './SkipButton.js';
import {SpeedButton, SpeedDialog} from './Speed.js';

/** @param {{demo: boolean}} props */
export function Transport({demo}) {
  const styles = useStyles();
  const t = useStrings();
  const dispatch = useAppDispatch();
  const {compact, gutter} = useLayout();
  const [isChoosingSpeed, setIsChoosingSpeed] = useState(false);

  const scrubBar = <ScrubBar caption={demo ? t.player.demoVoice : t.player.aiVoices} />;
  const speed = <SpeedButton boxed={!compact} onPress={() => setIsChoosingSpeed(true)} />;
  const timeButtons = (
    <View style={styles.group}>
      <SkipButton direction={-1} />
      <PlayButton testID="play" />
      <SkipButton direction={1} />
    </View>
  );
  const previous = (
    <IconButton
      testID="previous-line"
      label={t.player.previousLine}
      glyph={SkipBack}
      size={20}
      onPress={() => dispatch(lineStepped(-1))}
    />
  );
  const repeat = (
    <IconButton
      testID="repeat-line"
      label={t.player.repeatLine}
      glyph={Repeat1}
      size={20}
      onPress={() => dispatch(lineRepeated())}
    />
  );
  const next = (
    <IconButton
      testID="next-line"
      label={t.player.nextLine}
      glyph={SkipForward}
      size={20}
      onPress={() => dispatch(lineStepped(1))}
    />
  );

  const bar = compact ? (
    <View style={[styles.bar, styles.stacked]}>
      <View style={{paddingHorizontal: gutter}}>{scrubBar}</View>
      <View style={styles.spread}>
        {speed}
        {previous}
        {timeButtons}
        {next}
        {repeat}
      </View>
    </View>
  ) : (
    <View style={[styles.bar, styles.inline, {paddingLeft: gutter - space.md, paddingRight: gutter}]}>
      {timeButtons}
      <View style={styles.scrub}>{scrubBar}</View>
      <View style={styles.lineButtons}>
        {previous}
        {repeat}
        {next}
      </View>
      {speed}
    </View>
  );

  return (
    <>
      {bar}
      {isChoosingSpeed && <SpeedDialog onClose={() => setIsChoosingSpeed(false)} />}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {borderBottomWidth: 1, borderColor: colors.rule},
  stacked: {gap: space.xs, paddingBottom: space.sm},
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
  },
  inline: {flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md},
  group: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  scrub: {flex: 1, marginLeft: space.md, marginRight: space.xl},
  lineButtons: {flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.well},
}));
