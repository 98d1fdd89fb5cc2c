/** @import {Language} from '../api/core/types.js' */
/** @import {Store} from '../reducers/store.js' */
import {KeyboardAvoidingView, StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {LaunchGate} from './launch/LaunchGate.js';
import {Navigator} from './navigation/Navigator.js';
import {InterfaceLanguage} from './strings/index.js';
import {useColors, useScheme} from './theme.js';
import {Toasts} from './ui/Toasts.js';

/** @param {{store: Store, language: Language, PdfReaderHost: import('react').ComponentType}} props */
export function App({store, language, PdfReaderHost}) {
  const colors = useColors();
  const scheme = useScheme();
  return (
    <Provider store={store}>
      <InterfaceLanguage value={language}>
        <GestureHandlerRootView style={[styles.fill, {backgroundColor: colors.ground}]}>
          <SafeAreaProvider>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <SafeAreaView role="main" style={styles.fill}>
                <LaunchGate>
                  <Navigator />
                </LaunchGate>
              </SafeAreaView>
            </KeyboardAvoidingView>
            <PdfReaderHost />
            <Toasts />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </InterfaceLanguage>
    </Provider>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
