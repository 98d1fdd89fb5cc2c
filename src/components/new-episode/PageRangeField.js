import {StyleSheet, View} from 'react-native';
import {useStrings} from '../strings/index.js';
import {space} from '../theme.js';
import {Field} from '../ui/Field.js';
import {Input} from '../ui/Input.js';
import {Notice} from '../ui/Notice.js';
import {Text} from '../ui/Text.js';

/** @param {{pageCount: number, form: import('./useEpisodeForm.js').EpisodeForm}} props */
export function PageRangeField({pageCount, form: {values, edit, selection, rangeError}}) {
  const t = useStrings();
  const number = /** @type {const} */ ({
    inputMode: 'numeric',
    selectTextOnFocus: true,
    invalid: rangeError !== null,
    style: styles.number,
  });
  return (
    <>
      <Field
        label={t.newEpisode.pages}
        error={rangeError}
        hint={selection?.emptyPages ? t.newEpisode.emptyPages(selection.emptyPages) : undefined}
      >
        <View style={styles.range}>
          <Input
            {...number}
            testID="first-page"
            label={t.newEpisode.firstPage}
            value={values.first}
            onChangeText={first => edit({first})}
          />
          <Text color="softInk">{t.newEpisode.to}</Text>
          <Input
            {...number}
            testID="last-page"
            label={t.newEpisode.lastPage}
            value={values.last}
            onChangeText={last => edit({last})}
          />
          <Text color="softInk">{t.newEpisode.of(pageCount)}</Text>
        </View>
      </Field>
      {selection?.trimmed && <Notice testID="trim-notice" text={t.newEpisode.trimmed(selection.used)} />}
    </>
  );
}

const styles = StyleSheet.create({
  range: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md},
  number: {width: 76, textAlign: 'center'},
});
