import { clientFrameSchema, type ClientFrame, type Topic } from '@yacht-delivery/contract';
import type { Authorize } from '../auth/authorize.ts';
import type { Participant } from '../auth/principal.ts';
import type { Database } from '../database/connection.ts';
import { assertReadable } from '../deliveries/delivery-access.ts';
import { createNotFoundError, HttpError } from '../http/http-error.ts';
import type { SocketConnection } from './socket-connection.ts';
import type { SocketHub } from './socket-hub.ts';

const PARTICIPANT_ROLES = ['driver', 'seller', 'crew'] as const;

export interface RealtimeDependencies {
  database: Database;
  authorize: Authorize;
  hub: SocketHub;
}

function parseFrame(text: string): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Events name their topics with lower-case ids. */
function normalizeTopic(topic: Topic): Topic {
  return topic.toLowerCase() as Topic;
}

async function assertSubscribable(database: Database, participant: Participant, topic: Topic) {
  const [kind, id = ''] = topic.split(':');
  if (kind === 'delivery') await assertReadable(database, participant, id);
  else if (kind !== participant.role || id !== participant.id)
    throw createNotFoundError('Topic', topic);
}

async function subscribe(
  { database, authorize, hub }: RealtimeDependencies,
  connection: SocketConnection,
  token: string,
  topic: Topic,
): Promise<void> {
  // Authorized again, because a revocation during the authenticate frame finds no credential to close.
  const participant = await authorize(token, PARTICIPANT_ROLES);
  await assertSubscribable(database, participant, normalizeTopic(topic));
  hub.subscribe(connection, normalizeTopic(topic));
  connection.sendFrame({ type: 'subscribed', topic });
}

async function applyFrame(
  dependencies: RealtimeDependencies,
  connection: SocketConnection,
  frame: ClientFrame,
): Promise<void> {
  if (!connection.credential) {
    const token = frame.type === 'authenticate' ? frame.token : '';
    const participant = await dependencies.authorize(token, PARTICIPANT_ROLES);
    connection.credential = { token, participant };
    connection.sendFrame({ type: 'authenticated' });
    return;
  }
  switch (frame.type) {
    case 'subscribe':
      await subscribe(dependencies, connection, connection.credential.token, frame.topic);
      break;
    case 'unsubscribe':
      dependencies.hub.unsubscribe(connection, normalizeTopic(frame.topic));
      break;
    case 'heartbeat':
      connection.sendFrame({ type: 'heartbeat' });
      break;
    case 'authenticate':
      throw new HttpError('validation_failed', 'The socket is already authenticated');
  }
}

/** A refused credential closes the socket. Any other refusal is an error frame. */
export async function handleClientFrame(
  dependencies: RealtimeDependencies,
  connection: SocketConnection,
  text: string,
): Promise<void> {
  const frame = parseFrame(text);
  try {
    if (frame) await applyFrame(dependencies, connection, frame);
    else connection.sendFrame({ type: 'error', code: 'validation_failed' });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { code } = error;
    const topic = frame?.type === 'subscribe' ? frame.topic : undefined;
    if (code === 'unauthenticated' || code === 'forbidden') connection.closeWithError(code);
    else connection.sendFrame({ type: 'error', code, topic });
  }
}
