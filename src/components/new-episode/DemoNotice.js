import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {KeyDialog} from '../settings/KeyDialog.js';
import {useStrings} from '../strings/index.js';
import {Button} from '../ui/Button.js';
import {ButtonRow} from '../ui/ButtonRow.js';
import {Notice} from '../ui/Notice.js';

export function DemoNotice() {
  const t = useStrings();
  const [addingKey, setAddingKey] = useState(false);
  return (
    <Notice testID="demo-notice" title={t.newEpisode.demoTitle} text={t.newEpisode.demoText}>
      <ButtonRow>
        <Button glyph={KeyRound} label={t.key.add} onPress={() => setAddingKey(true)} />
      </ButtonRow>
      {addingKey && <KeyDialog onClose={() => setAddingKey(false)} />}
    </Notice>
  );
}
