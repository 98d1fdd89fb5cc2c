/** @import {IncomingMessage} from 'node:http' */
import {once} from 'node:events';
import {createServer} from 'node:http';
import sirv from 'sirv';
import {createDemo} from '../stand-in/demo.js';
import {DEMO_PATH} from './demoPath.js';

const LOOPBACK = '127.0.0.1';
const LOCAL_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;

/**
 * Any web page can send requests to a loopback port; only the app's own are answered.
 * @param {IncomingMessage} request
 */
const isOwnRequest = ({headers: {host = '', origin}}) =>
  LOCAL_HOST.test(host) && (origin === undefined || origin === `http://${host}`);

/** @param {IncomingMessage} request */
const isForDemo = ({url = ''}) => url.startsWith(`${DEMO_PATH}/`);

/**
 * Serves a built site and the demo, to this machine only.
 * @param {{siteFolder: string, port: number}} options
 */
export async function startServer({siteFolder, port}) {
  const demo = createDemo();
  // sirv lists the folder once and serves only what it listed.
  const serveFile = sirv(siteFolder, {etag: true, maxAge: 0});

  const server = createServer((request, response) => {
    if (!isOwnRequest(request)) {
      response.writeHead(403).end();
    } else if (isForDemo(request)) {
      demo.handleRequest(request, response);
    } else {
      serveFile(request, response);
    }
  });
  server.on('upgrade', (request, socket, head) =>
    isOwnRequest(request) && isForDemo(request)
      ? demo.handleUpgrade(request, socket, head)
      : socket.destroy(),
  );
  await once(server.listen(port, LOOPBACK), 'listening');

  const bound = /** @type {import('node:net').AddressInfo} */ (server.address());

  return {
    url: `http://${bound.address}:${bound.port}/`,
    async close() {
      await demo.close();
      server.close().closeAllConnections();
    },
  };
}
