import Repeat1 from 'lucide-react-native/icons/repeat-1';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {lineRepeated, lineStepped} from '../../../reducers/player.js';
import {useAppDispatch} from '../../hooks.js';
import {useStrings} from '../../strings/index.js';
import {IconButton} from '../../ui/IconButton.js';

const WAYS = {
  previous: {glyph: SkipBack, thunk: lineStepped(-1)},
  repeat: {glyph: Repeat1, thunk: lineRepeated()},
  next: {glyph: SkipForward, thunk: lineStepped(1)},
};

/** @param {{way: keyof typeof WAYS}} props */
export function LineButton({way}) {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const {glyph, thunk} = WAYS[way];
  return (
    <IconButton
      testID={`${way}-line`}
      label={t.player[`${way}Line`]}
      glyph={glyph}
      size={20}
      onPress={() => dispatch(thunk)}
    />
  );
}
