import { newMessageEvent, wasReadEvent } from '@social-gym/domain/message';
import type { z } from 'zod';

import type { Broadcast } from '../../realtime/broadcast';
import { findCorrespondent, findMessage } from './messages.queries';

export const messageBroadcast: Broadcast<{ id: string; memberIds: string[] }> = {
  name: 'message',
  async deliver({ db, sockets }, { id, memberIds }) {
    for (const memberId of memberIds) {
      if (sockets.of(memberId).length === 0) continue;
      const message = await findMessage(db, memberId, id);
      if (message) sockets.send(sockets.of(memberId), newMessageEvent, message);
    }
  },
};

export const readBroadcast: Broadcast<z.output<typeof wasReadEvent.data>> = {
  name: 'message-read',
  async deliver({ db, sockets }, receipt) {
    const { readerId, senderId } = receipt;
    sockets.send(sockets.of(readerId), wasReadEvent, receipt);
    if (sockets.of(senderId).length > 0 && (await findCorrespondent(db, senderId, readerId))) {
      sockets.send(sockets.of(senderId), wasReadEvent, receipt);
    }
  },
};
