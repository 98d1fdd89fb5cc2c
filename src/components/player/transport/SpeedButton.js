import {useState} from 'react';
import {PLAYBACK_RATES} from '../../../api/core/playback.js';
import {rateChosen} from '../../../reducers/player.js';
import {selectSettings} from '../../../reducers/settings.js';
import {useAppSelector, useAttempt} from '../../hooks.js';
import {useStrings} from '../../strings/index.js';
import {makeStyles, radius, TOUCH_TARGET, useLayout} from '../../theme.js';
import {Segmented} from '../../ui/Segmented.js';
import {Text} from '../../ui/Text.js';
import {Touchable} from '../../ui/Touchable.js';
import {PlayerDialog} from '../PlayerDialog.js';

const times = (/** @type {number} */ rate) => `${rate}×`;

export function SpeedButton() {
  const styles = useStyles();
  const t = useStrings();
  const attempt = useAttempt();
  const {compact} = useLayout();
  const rate = useAppSelector(state => selectSettings(state).playbackRate);
  const [isChoosing, setIsChoosing] = useState(false);

  /** @param {number} chosen */
  function choose(chosen) {
    attempt(rateChosen(chosen));
    setIsChoosing(false);
  }

  return (
    <>
      <Touchable
        testID="speed"
        aria-label={`${t.player.speed} ${times(rate)}`}
        onPress={() => setIsChoosing(true)}
        style={[styles.button, !compact && styles.boxed]}
      >
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {times(rate)}
        </Text>
      </Touchable>
      {isChoosing && (
        <PlayerDialog title={t.player.speed} onClose={() => setIsChoosing(false)}>
          <Segmented
            name="speed"
            label={t.player.speed}
            options={PLAYBACK_RATES.map(value => ({value, label: times(value)}))}
            value={rate}
            onChange={choose}
            perRow={4}
          />
        </PlayerDialog>
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  button: {minWidth: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
  boxed: {minWidth: 64, borderRadius: radius.md, backgroundColor: colors.well},
}));
