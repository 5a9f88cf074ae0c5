import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

export interface Mail {
  to: string;
  /** Headers and body, with quoted-printable undone. */
  text: string;
}

export interface Mailbox {
  url: string;
  mails: Mail[];
  close(): void;
}

const unquote = (text: string): string =>
  text
    .replaceAll('=\n', '')
    .replace(/=([0-9A-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** Just enough of an SMTP server, on loopback, to receive what we send. */
export async function openMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];
  const server = createServer((socket) => {
    const reply = (code: number): void => void socket.write(`${code} OK\r\n`);
    let to = '';
    let lines: string[] | null = null;
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      if (!lines) {
        to = /^RCPT TO:<(.*)>/.exec(line)?.[1] ?? to;
        if (line === 'DATA') lines = [];
        return reply(lines ? 354 : 250);
      }
      if (line !== '.') return void lines.push(line.replace(/^\./, ''));
      mails.push({ to, text: unquote(lines.join('\n')) });
      lines = null;
      reply(250);
    });
    reply(220);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, mails, close: () => void server.close() };
}
