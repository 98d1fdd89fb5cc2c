/** @import {Failure} from '../../api/core/errors.js' */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {toFailure} from '../../api/core/errors.js';
import {checkSavedKey, removeKey, selectKeyStatus} from '../../reducers/key.js';
import {useAppDispatch, useAppSelector, useAttempt} from '../hooks.js';
import {useStrings} from '../strings/index.js';
import {Button} from '../ui/Button.js';
import {ButtonRow} from '../ui/ButtonRow.js';
import {FailureNotice, Notice} from '../ui/Notice.js';
import {Section} from '../ui/Section.js';
import {Text} from '../ui/Text.js';
import {KeyDialog} from './KeyDialog.js';

/** @typedef {{checking?: boolean, verdict?: string, failure?: Failure}} Check */

export function KeySection() {
  const t = useStrings().key;
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const {isSet} = useAppSelector(selectKeyStatus);
  const [editing, setEditing] = useState(false);
  const [{checking, verdict, failure}, setCheck] = useState(/** @type {Check} */ ({}));

  async function check() {
    setCheck({checking: true});
    try {
      const {shutdownDate} = await dispatch(checkSavedKey());
      setCheck({verdict: shutdownDate ? t.retiring(shutdownDate) : t.works});
    } catch (error) {
      setCheck({failure: toFailure(error)});
    }
  }

  return (
    <Section title={t.label}>
      {isSet ? (
        <>
          {failure ? (
            <FailureNotice failure={failure} />
          ) : (
            <Notice glyph={verdict ? CircleCheck : KeyRound} title={verdict ?? t.isSet} />
          )}
          <ButtonRow>
            <Button label={t.check} busy={checking} onPress={check} />
            <Button label={t.change} onPress={() => setEditing(true)} />
            <Button kind="danger" label={t.remove} onPress={() => attempt(removeKey())} />
          </ButtonRow>
        </>
      ) : (
        <>
          <Text>{t.why}</Text>
          <ButtonRow>
            <Button kind="primary" glyph={KeyRound} label={t.add} onPress={() => setEditing(true)} />
          </ButtonRow>
        </>
      )}
      {editing && <KeyDialog onClose={() => setEditing(false)} onSaved={() => setCheck({})} />}
    </Section>
  );
}
