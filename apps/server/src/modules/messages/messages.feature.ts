import { markReadEvent, messageApi, sendMessageEvent } from '@social-gym/domain/message';

import type { Feature } from '../../feature';
import { onSocketEvent } from '../../realtime/socket-handler';
import { messageBroadcast, readBroadcast } from './messages.broadcasts';
import { countUnread } from './messages.queries';
import {
  conversationsOf,
  markRead,
  saveFromMessage,
  sendMessage,
  threadWith,
} from './messages.service';

export const messages: Feature = {
  routes(router, context) {
    router.on(messageApi.conversations, ({ viewer, query }) =>
      conversationsOf(context, viewer, query),
    );
    router.on(messageApi.unread, async ({ viewer }) => ({
      count: await countUnread(context.db, viewer.id),
    }));
    router.on(messageApi.thread, ({ viewer, params, query }) =>
      threadWith(context, viewer, params.userId, query),
    );
    router.on(messageApi.send, ({ viewer, params, body }) =>
      sendMessage(context, viewer.id, { ...body, ...params }),
    );
    router.on(messageApi.saveTemplate, ({ viewer, params }) =>
      saveFromMessage(context, viewer, params.id),
    );
  },
  socketHandlers: [
    onSocketEvent(sendMessageEvent, (context, viewer, message) =>
      sendMessage(context, viewer.id, message),
    ),
    onSocketEvent(markReadEvent, (context, viewer, { userId, position }) =>
      markRead(context, viewer.id, userId, position),
    ),
  ],
  broadcasts: [messageBroadcast, readBroadcast],
};
