import type { HttpRequest } from '@yacht-delivery/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';

/** Sends a request through the whole Fastify pipeline, with no socket. */
export async function fetchInProcess(
  app: FastifyInstance,
  url: string,
  { method, headers, body }: HttpRequest,
): Promise<Response> {
  const response = await app.inject({
    method: method as InjectOptions['method'],
    url,
    headers,
    payload: body instanceof Uint8Array ? Buffer.from(body) : body,
  });
  return new Response(new Uint8Array(response.rawPayload), {
    status: response.statusCode,
    headers: Object.entries(response.headers).map(([name, value]): [string, string] => [
      name,
      String(value),
    ]),
  });
}
