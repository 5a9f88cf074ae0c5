import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { type IncomingMessage, request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { pipeline, type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import { type ByteRange, checkedKey, type FileStore, MissingFileError } from './file-store';

export interface S3Settings {
  /** Endpoint and bucket: `https://host/bucket` or `https://bucket.host`. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface Call {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  bodyPath?: string;
}

const ATTEMPTS = 3;
const RETRY_DELAY_MS = 100;
const SILENCE_LIMIT_MS = 30_000;
const DELETES_AT_ONCE = 16;

export class S3Store implements FileStore {
  private readonly bucketUrl: string;

  constructor(private readonly settings: S3Settings) {
    this.bucketUrl = settings.url.replace(/\/+$/, '');
  }

  async putFile(key: string, localPath: string): Promise<void> {
    const headers = { 'content-length': String((await stat(localPath)).size) };
    await bodyOf(
      await this.call({ method: 'PUT', url: this.urlOf(key), headers, bodyPath: localPath }),
    );
    await rm(localPath);
  }

  async size(key: string): Promise<number | null> {
    const response = await this.call({ method: 'HEAD', url: this.urlOf(key) });
    if (discardIfMissing(response)) return null;
    await bodyOf(response);
    return Number(response.headers['content-length']);
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const headers = range && { range: `bytes=${range.start}-${range.end}` };
    const response = await this.call({ method: 'GET', url: this.urlOf(key), headers });
    if (discardIfMissing(response)) throw new MissingFileError(key);
    await throwIfRefused(response);
    // A paused video stops reading for as long as it likes; that is not the store's silence.
    return response.setTimeout(0);
  }

  async remove(keys: string[]): Promise<void> {
    for (let index = 0; index < keys.length; index += DELETES_AT_ONCE) {
      await Promise.all(
        keys.slice(index, index + DELETES_AT_ONCE).map(async (key) => {
          await bodyOf(await this.call({ method: 'DELETE', url: this.urlOf(key) }));
        }),
      );
    }
  }

  async *list(prefix = ''): AsyncIterable<string> {
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    for (;;) {
      const page = await bodyOf(
        await this.call({ method: 'GET', url: `${this.bucketUrl}/?${query}` }),
      );
      const keys = valuesOf(page, 'Key');
      // Some stores list a folder as an object of its own.
      yield* keys.filter((key) => !key.endsWith('/'));
      const last = keys.at(-1);
      if (!last || valuesOf(page, 'IsTruncated')[0] !== 'true') return;
      query.set('start-after', last);
    }
  }

  private urlOf(key: string): string {
    return `${this.bucketUrl}/${checkedKey(key)}`;
  }

  /** S3 expects its clients to repeat a call that meets a 5xx or a dropped connection. */
  private async call(call: Call): Promise<IncomingMessage> {
    for (let attempt = 1; attempt < ATTEMPTS; attempt++) {
      const response = await this.send(call).catch(() => null);
      if (response && Number(response.statusCode) < 500) return response;
      response?.resume();
      await sleep(RETRY_DELAY_MS * attempt);
    }
    return this.send(call);
  }

  /** Uses node:http, because fetch keeps a copy of a streamed body in memory. */
  private async send({ method, url, headers, bodyPath }: Call): Promise<IncomingMessage> {
    const signer = new AwsV4Signer({ ...this.settings, service: 's3', method, url, headers });
    const signed = await signer.sign();
    const request = (signed.url.protocol === 'https:' ? httpsRequest : httpRequest)(signed.url, {
      method,
      headers: Object.fromEntries(signed.headers),
      timeout: SILENCE_LIMIT_MS,
    });
    return new Promise((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
      request.on('timeout', () => request.destroy(new Error('The S3 store did not answer.')));
      if (bodyPath)
        pipeline(createReadStream(bodyPath), request, (error) => error && reject(error));
      else request.end();
    });
  }
}

function discardIfMissing(response: IncomingMessage): boolean {
  if (response.statusCode !== 404) return false;
  response.resume();
  return true;
}

async function throwIfRefused(response: IncomingMessage): Promise<void> {
  if (Number(response.statusCode) < 300) return;
  const [reason = response.statusMessage] = valuesOf(await text(response), 'Code');
  throw new Error(`The S3 store answered ${response.statusCode} ${reason}.`);
}

async function bodyOf(response: IncomingMessage): Promise<string> {
  await throwIfRefused(response);
  return text(response);
}

/** Enough XML for S3's flat answers, since no key holds a character that XML escapes. */
function valuesOf(xml: string, element: string): string[] {
  return xml.match(new RegExp(`(?<=<${element}>)[^<]*`, 'g')) ?? [];
}
