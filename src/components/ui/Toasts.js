import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {makeStyles, radius, space} from '../theme.js';
import {Text} from './Text.js';

/** @param {string} text */
export function showToast(text) {
  Toast.show({type: 'note', text1: text});
  AccessibilityInfo.announceForAccessibility(text);
}

/** @param {{text1?: string, isVisible: boolean}} props */
function Note({text1, isVisible}) {
  const styles = useStyles();
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.note}>
      <Text variant="label" color="onPrimary">
        {text1}
      </Text>
    </View>
  );
}

/** @type {import('react-native-toast-message').ToastConfig} */
const config = {note: ({text1, isVisible}) => <Note text1={text1} isVisible={isVisible} />};

export function Toasts() {
  return <Toast config={config} type="note" topOffset={useSafeAreaInsets().top + space.md} />;
}

const useStyles = makeStyles(colors => ({
  note: {
    maxWidth: 520,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
}));
