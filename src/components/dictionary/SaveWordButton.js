import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import {saveShownWord, selectIsSaved} from '../../reducers/lookup.js';
import {useAppSelector, useAttempt} from '../hooks.js';
import {useStrings} from '../strings/index.js';
import {Button} from '../ui/Button.js';

export function SaveWordButton() {
  const t = useStrings();
  const attempt = useAttempt();
  const isSaved = useAppSelector(selectIsSaved);
  return (
    <Button
      testID="save-word"
      aria-live="polite"
      kind={isSaved ? 'marker' : 'outline'}
      glyph={isSaved ? Check : Bookmark}
      label={isSaved ? t.dictionary.saved : t.dictionary.saveWord}
      onPress={() => attempt(saveShownWord())}
    />
  );
}
