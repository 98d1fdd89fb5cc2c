import {Field} from './Field.js';
import {Segmented} from './Segmented.js';

/**
 * A segmented control as a form's field.
 * @template {string | number} Value
 * @param {Parameters<typeof Segmented<Value>>[0] & {hint?: string}} props
 */
export function Choice({hint, ...control}) {
  return (
    <Field label={control.label} hint={hint}>
      <Segmented {...control} />
    </Field>
  );
}
