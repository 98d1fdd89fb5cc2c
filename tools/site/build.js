import {build, mergeConfig} from 'vite';
import {DEMO_PATH} from '../server/demoPath.js';
import {installableSite} from './installable.js';
import {prepareAssets} from './prepare.js';
import {inProject, reactNativeWebConfig} from './viteConfig.js';

/**
 * Builds the web app. The addresses that it may contact are fixed here.
 * @param {{outDir: string, demo?: boolean, serviceUrl?: string}} options
 */
export async function buildSite({outDir, demo = false, serviceUrl = 'https://api.openai.com/v1'}) {
  await prepareAssets();
  await build(
    mergeConfig(reactNativeWebConfig(), {
      root: inProject('web'),
      plugins: installableSite(),
      define: {
        'import.meta.env.SERVICE_URL': JSON.stringify(serviceUrl),
        'import.meta.env.DEMO_PATH': JSON.stringify(demo ? DEMO_PATH : null),
      },
      build: {outDir},
    }),
  );
}
