import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {KeyDialog} from '../settings/KeyDialog.js';
import {useStrings} from '../strings/index.js';
import {space} from '../theme.js';
import {Button} from '../ui/Button.js';
import {Notice} from '../ui/Notice.js';

export function DemoNotice() {
  const t = useStrings();
  const [addingKey, setAddingKey] = useState(false);
  return (
    <Notice testID="demo-notice" title={t.newEpisode.demoTitle} text={t.newEpisode.demoText}>
      <Button glyph={KeyRound} label={t.key.add} onPress={() => setAddingKey(true)} style={styles.button} />
      {addingKey && <KeyDialog onClose={() => setAddingKey(false)} />}
    </Notice>
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start', marginTop: space.sm}});
