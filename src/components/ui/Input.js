import {TextInput} from 'react-native';
import {useInterfaceLanguage} from '../strings/index.js';
import {makeStyles, radius, space, TOUCH_TARGET, type, useColors} from '../theme.js';
import {languageProps} from './languageProps';

/** @param {{label: string, invalid?: boolean} & import('react').ComponentProps<typeof TextInput>} props */
export function Input({label, invalid = false, style, ...rest}) {
  const styles = useStyles();
  const colors = useColors();
  const font = languageProps(useInterfaceLanguage()).style;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.softInk}
      {...rest}
      style={[styles.input, font, invalid && styles.invalid, style]}
    />
  );
}

const useStyles = makeStyles(colors => ({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
    color: colors.ink,
    fontSize: type.body.fontSize,
  },
  invalid: {borderColor: colors.danger},
}));
