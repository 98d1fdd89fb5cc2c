/** What a learner does on a tablet. */
import {readFileSync} from 'node:fs';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {tablet} from './fakes/tablet.js';
import {inProject} from './outside.js';

const PATIENTLY = {timeout: 9_001, interval: 100};
const CHARACTER_WIDTH = 20;

export const see = testID => screen.findByTestId(testID, {}, PATIENTLY);
export const seeText = text => screen.findByText(text, {}, PATIENTLY);
export const eventually = check => waitFor(check, PATIENTLY);
export const press = async testID => fireEvent.press(await see(testID));

/** Runs index.js as a fresh process would, and mounts what it registers. */
export async function launch(serviceUrl) {
  process.env.EXPO_PUBLIC_SERVICE_URL = serviceUrl;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [name, provide] = register.mock.lastCall;
  // MainActivity.kt and Expo's scene delegate both start this name.
  expect(name).toBe('main');
  const Root = provide();
  await render(<Root />);
}

export async function importPdf(sample) {
  tablet.choice = {name: sample, bytes: readFileSync(inProject(`samples/${sample}`))};
  await press('pick-pdf');
  await see('pdf-summary');
}

const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Answers the pending text measurement as a font of equal widths would, on a page too wide to wrap. */
async function layOutText(container) {
  const [measured] = container.queryAll(({props}) => props.onTextLayout);
  const lines = textOf(measured)
    .split('\n')
    .map((text, i) => ({text, y: i * 32, width: text.length * CHARACTER_WIDTH}));
  await fireEvent(measured, 'textLayout', {nativeEvent: {lines}});
}

/** Taps the middle of the first character that matches, in the first transcript line that has one. */
export async function tapText(pattern) {
  const line = screen.getAllByTestId('line-text').find(candidate => pattern.test(textOf(candidate)));
  const locationX = (textOf(line).search(pattern) + 0.5) * CHARACTER_WIDTH;
  await fireEvent.press(line, {nativeEvent: {locationX, locationY: 10}});
  await layOutText(line);
  await layOutText(line);
}
