/** Runs Expo's command line as a local build tool: it contacts no Expo service and leaves tsconfig.json alone. */
import {createRequire} from 'node:module';

Object.assign(process.env, {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1'});
createRequire(import.meta.url)('expo/bin/cli');
