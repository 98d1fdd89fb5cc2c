import assert from 'node:assert/strict';
import {test} from 'node:test';
import axe from 'axe-core';
import {VIEWPORTS} from '../support/browser.js';
import {SAMPLES} from '../support/steps.js';
import {siteForSuite} from '../support/suite.js';
import {tour} from '../support/tour.js';

const site = await siteForSuite();

const SETTINGS = [
  {colorScheme: 'light', locale: 'en', viewport: VIEWPORTS.landscape},
  {colorScheme: 'dark', locale: 'ja', viewport: VIEWPORTS.narrow},
];

for (const settings of SETTINGS) {
  test(`axe finds nothing on any screen: ${settings.colorScheme}, ${settings.locale}`, async t => {
    const page = await site.open(t, {...settings, withKey: false, reducedMotion: 'reduce'});
    await page.evaluate(axe.source);
    const found = [];
    for await (const state of tour(page, site.standIn)) {
      const {violations, passes} = await page.evaluate(() => window.axe.run({iframes: false}));
      assert.ok(
        passes.some(({id}) => id === 'color-contrast'),
        `${state} was examined`,
      );
      found.push(...violations.map(({id, nodes}) => `${state}: ${id} at ${nodes[0].html.slice(0, 200)}`));
    }
    assert.deepEqual(found, []);
  });
}

test('an episode can be made and played by keyboard alone', async t => {
  const page = await site.open(t);
  async function tabTo(testId, key = 'Enter') {
    await page.getByTestId(testId).waitFor();
    for (let presses = 0; presses < 60; presses++) {
      await page.keyboard.press('Tab');
      if (await page.getByTestId(testId).evaluate(element => element === document.activeElement)) {
        return page.keyboard.press(key);
      }
    }
    assert.fail(`Tab never reached ${testId}`);
  }

  await tabTo('new-episode');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tabTo('pick-pdf')]);
  await chooser.setFiles(SAMPLES.en);
  await page.getByTestId('pdf-summary').waitFor();
  await tabTo('length-short', 'Space');
  assert.equal(await page.getByTestId('length-short').getAttribute('aria-checked'), 'true');
  await tabTo('generate');
  await tabTo('play');
  await page.locator('[data-testid="segment-1"][aria-current="true"]').waitFor();
});
