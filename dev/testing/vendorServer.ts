import {once} from 'node:events';
import {IncomingHttpHeaders, createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {RemoteCategoriser} from '../../src/platform/remoteCategoriser';
import {createHttpCategoriser} from '../../src/services/ai/remote/httpCategoriser';

export interface VendorServer {
  /** The app's real categoriser, with every vendor's host replaced by this server. */
  categoriser: RemoteCategoriser;
  requests: {path: string; headers: IncomingHttpHeaders; body: string}[];
  /** With null, the server never answers. */
  reply: {status: number; body: object} | null;
  close(): void;
}

/** Returns a successful reply in the form of OpenAI's Chat Completions API. */
export function createChatReply(content: string | null): VendorServer['reply'] {
  return {
    status: 200,
    body: {choices: [{index: 0, message: {role: 'assistant', content}, finish_reason: 'stop'}]},
  };
}

/** Starts a stand-in for an AI vendor on the loopback interface. It records what it receives. */
export async function startVendorServer(timeoutMs?: number): Promise<VendorServer> {
  const server = createServer(async (request, response) => {
    vendor.requests.push({
      path: request.url ?? '',
      headers: request.headers,
      body: await text(request),
    });
    if (vendor.reply) {
      response.writeHead(vendor.reply.status, {'content-type': 'application/json'});
      response.end(JSON.stringify(vendor.reply.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const vendor: VendorServer = {
    categoriser: createHttpCategoriser({
      getUrl: ({url}) => url.replace(/^https:\/\/[^/]+/, origin),
      timeoutMs,
    }),
    requests: [],
    reply: createChatReply('{"category": "Office", "confidence": 0.7}'),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return vendor;
}
