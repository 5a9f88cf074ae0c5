import websocket from '@fastify/websocket';
import {
  frameSchema,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  watchEvent,
  type Frame,
} from '@social-gym/domain/realtime';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { ApiError, invalid } from '../http/errors';
import { ACCESS_TOKEN_SECONDS, authenticate, loadViewer } from '../middlewares/authenticate';
import { explainError } from '../middlewares/explain-error';
import { deliverBroadcasts } from './broadcast';
import type { Connection } from './sockets';

const MAX_FRAME_BYTES = 64 * 1024;
const MAX_FRAMES_PER_BEAT = 300;
const MAX_SOCKETS_PER_LIFTER = 20;
const BEAT_MS = 30_000;

function readFrame(text: string): Frame {
  try {
    return frameSchema.parse(JSON.parse(text));
  } catch {
    throw invalid('', 'A frame is JSON with a type, its data and an optional ref.');
  }
}

async function handle(context: Context, connection: Connection, frame: Frame): Promise<unknown> {
  if (frame.type === watchEvent.type) {
    const isOpen = connection.socket.readyState === connection.socket.OPEN;
    return context.sockets.watch(
      connection,
      isOpen ? watchEvent.data.parse(frame.data).topics : [],
    );
  }
  const handler = context.features
    .flatMap((feature) => feature.socketHandlers ?? [])
    .find(({ type }) => type === frame.type);
  if (!handler) throw invalid('type', `There is no event called ${frame.type}.`);
  return handler.handle(context, await loadViewer(context, connection, 'subscriber'), frame.data);
}

function serve(context: Context, connection: Connection): void {
  const { socket } = connection;
  let answers = Promise.resolve();
  let framesThisBeat = 0;
  let isAlive = true;

  const answer = async (text: string, isOverLimit: boolean): Promise<void> => {
    let ref: Frame['ref'];
    try {
      const frame = readFrame(text);
      ref = frame.ref;
      if (isOverLimit) throw new ApiError(429, 'rate_limited', 'Too many events. Slow down.');
      const data = await handle(context, connection, frame);
      socket.send(JSON.stringify({ type: 'ack', ref, data }));
    } catch (error) {
      const { status, body } = explainError(error, context.log);
      socket.send(JSON.stringify({ type: 'error', ref, data: { ...body, status } }));
    }
  };

  const heartbeat = setInterval(() => {
    if (!isAlive) return socket.terminate();
    isAlive = false;
    framesThisBeat = 0;
    socket.ping();
  }, BEAT_MS);
  // A socket lasts no longer than a token, so a lapsed subscription stops its events too.
  const expiry = setTimeout(() => socket.close(1000), ACCESS_TOKEN_SECONDS * 1000);

  socket.on('pong', () => (isAlive = true));
  socket.on('message', (data) => {
    const isOverLimit =
      context.settings.RATE_LIMITS === 'on' && ++framesThisBeat > MAX_FRAMES_PER_BEAT;
    answers = answers.then(() => answer(data.toString(), isOverLimit));
  });
  socket.on('close', () => {
    clearInterval(heartbeat);
    clearTimeout(expiry);
    context.sockets.remove(connection);
  });

  context.sockets.of(connection.userId).at(-MAX_SOCKETS_PER_LIFTER)?.socket.terminate();
  context.sockets.add(connection);
}

export async function serveSockets(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, handleProtocols: () => SOCKET_PROTOCOL },
  });

  // After a gap in the broadcasts, reconnecting makes each device catch up over REST.
  const reconnectAll = (): void => app.websocketServer.clients.forEach((each) => each.close(1012));
  app.addHook('onClose', await deliverBroadcasts(context, reconnectAll));

  app.get(
    `/api${SOCKET_PATH}`,
    {
      websocket: true,
      schema: { hide: true },
      onRequest: async (request) => {
        request.viewer = await authenticate(context, request, 'subscriber');
      },
    },
    (socket, request) => {
      const { id: userId, sessionId, origin } = request.viewer!;
      serve(context, { userId, sessionId, origin, socket, topics: [] });
    },
  );
}
