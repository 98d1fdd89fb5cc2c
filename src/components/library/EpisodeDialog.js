/** @import {Episode} from '../../api/core/types.js' */
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useState} from 'react';
import {countSavedWords, deleteEpisode, renameEpisode, selectEpisode} from '../../reducers/episodes.js';
import {useAppDispatch, useAppSelector, useAttempt} from '../hooks.js';
import {useStrings} from '../strings/index.js';
import {Button} from '../ui/Button.js';
import {ButtonRow} from '../ui/ButtonRow.js';
import {Confirmation} from '../ui/Confirmation.js';
import {Dialog} from '../ui/Dialog.js';
import {TitleField} from '../ui/TitleField.js';
import {showToast} from '../ui/Toasts.js';

/** @typedef {{id: string, step: 'menu' | 'rename' | 'delete'}} DialogRequest */
/** @typedef {{episode: Episode, onClose: () => void}} StepProps */

/**
 * An episode's menu, and the Rename and Delete that it leads to.
 * @param {DialogRequest & {onClose: () => void}} props
 */
export function EpisodeDialog({id, step: firstStep, onClose}) {
  const t = useStrings();
  const [step, setStep] = useState(firstStep);
  const episode = useAppSelector(state => selectEpisode(state, id));
  if (!episode) {
    return null;
  }
  const titles = {menu: episode.title, rename: t.library.rename, delete: t.library.deleteTitle};

  return (
    <Dialog title={titles[step]} onClose={onClose} holdsInput={step === 'rename'}>
      {step === 'menu' && (
        <>
          <Button glyph={Pencil} label={t.library.rename} onPress={() => setStep('rename')} />
          <Button kind="danger" glyph={Trash} label={t.common.delete} onPress={() => setStep('delete')} />
          <Button kind="plain" label={t.common.cancel} onPress={onClose} />
        </>
      )}
      {step === 'rename' && <Rename episode={episode} onClose={onClose} />}
      {step === 'delete' && <Delete episode={episode} onClose={onClose} />}
    </Dialog>
  );
}

/** @param {StepProps} props */
function Rename({episode, onClose}) {
  const t = useStrings();
  const attempt = useAttempt();
  const [title, setTitle] = useState(episode.title);

  async function save() {
    if (title.trim() && (await attempt(renameEpisode(episode.id, title.trim())))) {
      onClose();
    }
  }

  return (
    <>
      <TitleField autoFocus selectTextOnFocus value={title} onChange={setTitle} onSubmitEditing={save} />
      <ButtonRow alignEnd>
        <Button label={t.common.cancel} onPress={onClose} />
        <Button kind="primary" label={t.common.save} onPress={save} />
      </ButtonRow>
    </>
  );
}

/** @param {StepProps} props */
function Delete({episode: {id, title}, onClose}) {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [savedWords, setSavedWords] = useState(/** @type {number | null} */ (null));
  useEffect(() => void dispatch(countSavedWords(id)).then(setSavedWords), [dispatch, id]);

  async function confirm() {
    onClose();
    if (await attempt(deleteEpisode(id))) {
      showToast(t.library.deleted);
    }
  }

  return (
    savedWords !== null && (
      <Confirmation
        text={t.library.deleteText(title, savedWords)}
        action={t.common.delete}
        onConfirm={confirm}
        onCancel={onClose}
      />
    )
  );
}
