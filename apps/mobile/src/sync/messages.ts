import {
  messageApi,
  newMessageEvent,
  sendMessageEvent,
  wasReadEvent,
  type Message,
} from '@social-gym/domain/message';

import { call } from '@/data/api';
import { isOffline, useConnection } from '@/data/connection';
import { refetch } from '@/data/queries';
import { createSavedStore } from '@/data/saved-store';
import { ask, onServerEvent, onSocketOpen } from '@/data/socket';
import { userStorage } from '@/data/user-storage';
import { newId } from '@/services/ids';

import { raiseNotification } from './notifications';
import { defineWrite, enqueue } from './outbox';

const REMEMBERED_MESSAGES = 50;
const PREVIEW_LENGTH = 60;

export type Content = { text: string } | { templateId: string; templateName: string };
export type UnsentMessage = Content & { id: string; recipientId: string; writtenAt: string };

/** The latest messages that were sent or heard here, which a cached thread may lack. */
export const useRecentMessages = createSavedStore<{ messages: Message[] }>('messages', {
  messages: [],
});

function remember(message: Message): Promise<void> {
  const { messages } = useRecentMessages.getState();
  if (!messages.some(({ id }) => id === message.id)) {
    useRecentMessages.setState({ messages: [...messages, message].slice(-REMEMBERED_MESSAGES) });
    void refetch(messageApi.conversations, messageApi.unread);
  }
  return useRecentMessages.saved();
}

export const messageWrite = defineWrite<UnsentMessage>({
  kind: 'message',
  describe: (message) => `Message: ${'text' in message ? message.text : message.templateName}`,
  async send(message, storage) {
    // The queue never waits for the socket, since workouts may be behind this message.
    const overRest = (): Promise<Message> | Message => {
      if (!storage.isOpen) throw new Error('The sender has signed out.');
      return call(messageApi.send, { params: { id: message.id }, body: message });
    };
    const sent = await (isOffline(useConnection.getState())
      ? overRest()
      : ask(sendMessageEvent, message).catch(overRest));
    if (storage.isOpen) await remember(sent);
  },
});

/** Each message is a subject of its own, so a refused one neither holds up nor gives way to the next. */
export function sendMessage(recipientId: string, content: Content): Promise<void> {
  const message = { ...content, id: newId(), recipientId, writtenAt: new Date().toISOString() };
  return enqueue(messageWrite, `message/${message.id}`, message);
}

/** One short line, for a list or a notification. */
export function previewOf({ text, template }: Message): string {
  const whole = text ?? (template ? `Template: ${template.name}` : 'A template');
  const characters = Array.from(whole.replace(/\s+/g, ' '));
  const ending = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + ending;
}

export function startMessages(): () => void {
  const stops = [
    onServerEvent(newMessageEvent, ({ senderHandle, ...message }) => {
      // A device that cannot store it says so by itself, and the server still has it.
      remember(message).catch(() => {});
      if (message.senderId === userStorage().userId) return;
      void raiseNotification({
        title: `@${senderHandle} sent you a message`,
        body: previewOf(message),
        path: `/messages/${message.senderId}`,
      });
    }),
    onServerEvent(wasReadEvent, ({ readerId }) => {
      if (readerId === userStorage().userId)
        void refetch(messageApi.conversations, messageApi.unread);
    }),
    onSocketOpen(
      () => void refetch(messageApi.conversations, messageApi.unread, messageApi.thread),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
