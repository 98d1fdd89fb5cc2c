import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {makeStyles, radius, space} from '../theme.js';
import {Text} from './Text.js';

/**
 * Open while mounted. iOS cannot show a second one while the first closes, so a flow of several steps
 * changes the content of one Dialog.
 * @param {{title: string, onClose: () => void, holdsInput?: boolean, children: import('react').ReactNode}} props
 *   With `holdsInput`, a stray tap outside does not close it and lose what was typed.
 */
export function Dialog({title, onClose, holdsInput = false, children}) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.centre}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => !holdsInput}
            onResponderRelease={onClose}
          />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.sheet}
            contentContainerStyle={styles.content}
          >
            <Text headingLevel={2} variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg},
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 480,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.lg,
    backgroundColor: colors.paper,
  },
  content: {gap: space.lg, padding: space.xl},
}));
