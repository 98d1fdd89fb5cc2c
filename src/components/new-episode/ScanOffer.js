import {useStrings} from '../strings/index.js';
import {FailureNotice} from '../ui/Notice.js';
import {Toggle} from '../ui/Toggle.js';

/** @param {{failure: import('../../api/core/errors.js').Failure, form: import('./useEpisodeForm.js').EpisodeForm}} props */
export function ScanOffer({failure, form}) {
  const t = useStrings();
  return (
    <>
      <FailureNotice failure={failure} />
      <Toggle
        testID="send-scan"
        label={t.newEpisode.scanOffer}
        hint={t.newEpisode.scanOfferHint}
        value={form.values.sendScan}
        onChange={sendScan => form.edit({sendScan})}
      />
    </>
  );
}
