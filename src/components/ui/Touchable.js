import {Pressable, StyleSheet} from 'react-native';

/**
 * A button that shows being pressed or disabled, and is otherwise unstyled.
 * @param {Omit<import('react').ComponentProps<typeof Pressable>, 'style'>
 *   & {style?: import('react-native').StyleProp<import('react-native').ViewStyle>}} props
 */
export function Touchable({style, disabled, role = 'button', onPress, ...rest}) {
  // Browsers press only buttons with the space bar, though radios and switches are expected to answer it too.
  const spaceBar = role !== 'button' && {
    onKeyDown(/** @type {any} */ event) {
      if (event.key === ' ' && !disabled) {
        event.preventDefault();
        onPress?.(event);
      }
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      {...spaceBar}
      {...rest}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}, disabled: {opacity: 0.4}});
