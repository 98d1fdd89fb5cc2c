import {DEMO_PATH} from '../server/demoPath.js';
import {ANSWERS} from './demo/answers.js';
import {createVoice} from './demo/voice.js';
import {invalidRequest} from './protocol/errors.js';
import {createProtocol} from './protocol/index.js';
import {NO_LATENCY} from './protocol/latency.js';
import {fitToSchema, readBrief} from './text/brief.js';

/**
 * The keyless demo, as handlers for the local server: it reads out a PDF's key sentences in a synthetic voice.
 * It speaks OpenAI's protocol, so the app makes its episodes as it makes any other.
 */
export function createDemo() {
  const voice = createVoice();
  const protocol = createProtocol(
    {
      latency: NO_LATENCY,
      acceptsKey: () => true,
      findModel: () => ({shutdownDate: null}),

      async admit({kind}) {
        if (!['socket', 'speech', ...Object.keys(ANSWERS)].includes(kind)) {
          throw invalidRequest('needs_key', 'The demo cannot do this. It needs an OpenAI key.');
        }
      },

      write: (request, {kind}) => ({
        text: JSON.stringify(
          fitToSchema(ANSWERS[kind](readBrief(request)), request.text?.format?.schema ?? {}),
        ),
      }),

      async speak({text, voice: name, instructions}) {
        const language = instructions.includes('Language: Japanese') ? 'ja' : 'en';
        return {transcript: text, pcm: await voice.speak({text, language, voice: name})};
      },
    },
    DEMO_PATH,
  );

  return {
    handleRequest: protocol.handleRequest,
    handleUpgrade: protocol.handleUpgrade,

    async close() {
      protocol.closeSockets();
      await voice.close();
    },
  };
}
