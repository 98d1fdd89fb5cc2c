import {useStrings} from '../strings/index.js';
import {Button} from '../ui/Button.js';
import {ButtonRow} from '../ui/ButtonRow.js';
import {Dialog} from '../ui/Dialog.js';

/**
 * A dialog with nothing to confirm.
 * @param {import('react').ComponentProps<typeof Dialog>} props
 */
export function PlayerDialog({children, ...dialog}) {
  const t = useStrings();
  return (
    <Dialog {...dialog}>
      {children}
      <ButtonRow alignEnd>
        <Button testID="close-dialog" label={t.common.close} onPress={dialog.onClose} />
      </ButtonRow>
    </Dialog>
  );
}
