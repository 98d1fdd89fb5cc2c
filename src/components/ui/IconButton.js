import {StyleSheet} from 'react-native';
import {radius, TOUCH_TARGET} from '../theme.js';
import {Icon} from './Icon.js';
import {Touchable} from './Touchable.js';

/**
 * @param {{label: string} & import('react').ComponentProps<typeof Icon>
 *   & import('react').ComponentProps<typeof Touchable>} props
 */
export function IconButton({label, glyph, color, size = 22, filled, style, ...rest}) {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon glyph={glyph} color={color} size={size} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
