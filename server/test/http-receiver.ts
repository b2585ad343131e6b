import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface ReceivedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
}

/** An HTTP server on loopback that keeps its requests and answers each with `response`. */
export async function startHttpReceiver() {
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(receiver.response.status).end(JSON.stringify(receiver.response.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const receiver = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    response: { status: 200, body: {} as unknown },
    close: () => server[Symbol.asyncDispose](),
  };
  return receiver;
}
