/** @import {ColorName} from '../theme.js' */
import {ActivityIndicator} from 'react-native';
import {makeStyles, radius, space, TOUCH_TARGET, useColors} from '../theme.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** @satisfies {Record<string, ColorName>} */
const LABEL_COLORS = {
  primary: 'onPrimary',
  marker: 'onMarker',
  outline: 'ink',
  plain: 'link',
  danger: 'danger',
};

/**
 * @typedef {object} OwnProps
 * @property {string} label
 * @property {keyof typeof LABEL_COLORS} [kind]
 * @property {import('./Icon.js').Glyph} [glyph]
 * @property {boolean} [busy] Shows a spinner, and ignores presses.
 * @property {boolean} [large]
 */

/** @param {OwnProps & import('react').ComponentProps<typeof Touchable>} props */
export function Button({
  label,
  kind = 'outline',
  glyph,
  busy = false,
  large = false,
  style,
  onPress,
  ...rest
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[styles.button, styles[kind], large && styles.large, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        glyph && <Icon glyph={glyph} color={color} size={18} />
      )}
      <Text variant={large ? 'heading' : 'label'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  large: {minHeight: 52, paddingHorizontal: space.xl},
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: colors.primary},
  marker: {backgroundColor: colors.marker},
  outline: {borderWidth: 1, borderColor: colors.outline},
  plain: {paddingHorizontal: space.md},
  danger: {borderWidth: 1, borderColor: colors.danger},
}));
