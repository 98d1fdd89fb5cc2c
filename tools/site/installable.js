import {VitePWA} from 'vite-plugin-pwa';

const NAME = 'PDF to Podcast';

/** The plugins that let the site install to a home screen and start offline. */
export const installableSite = () =>
  VitePWA({
    injectRegister: false,
    manifest: {
      name: NAME,
      short_name: NAME,
      description: 'Turns a study PDF into a podcast, with a live transcript and an offline dictionary.',
      display: 'standalone',
      background_color: '#F6F8FB',
      theme_color: '#F6F8FB',
    },
    workbox: {
      // The dictionary is left out: the app keeps its own copy, which SQLite can read.
      globPatterns: ['**/*.{html,js,css,wasm,svg,png}'],
      maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
      clientsClaim: true,
    },
  });
