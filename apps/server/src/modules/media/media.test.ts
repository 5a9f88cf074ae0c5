import { request } from 'node:http';

import { authApi, meApi } from '@social-gym/domain/account';
import { MAX_MEDIA_BYTES, mediaApi } from '@social-gym/domain/media';
import { DAY_MS, HOUR_MS } from '@social-gym/domain/time';
import { wallApi } from '@social-gym/domain/wall';
import { nanoid } from 'nanoid';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { TestClient } from '../../testing/client';
import { TEST_PASSWORD, type TestLifter } from '../../testing/lifters';
import { lyingVideo, samplePhoto, sampleVideo } from '../../testing/media-samples';
import { sampleHeic } from '../../testing/sample-heic';
import { SAMPLE_DEVICE, SAMPLE_LOCATION } from '../../testing/media-samples';
import { formOf, mediaOnDisk, postMedia, statusOf, upload } from '../../testing/posts';
import { redCorner } from '../../testing/red-corner';
import { scratchDirectory, scratchFile } from '../../testing/scratch';
import { useTestServer } from '../../testing/use-test-server';
import { COPY_JOB, SWEEP_JOB } from './media.jobs';
import { hasFfmpeg } from './processing';

const server = useTestServer();
let lifter: TestLifter;
beforeAll(async () => void (lifter = await server.signUp()));

const download = async (link: string) => Buffer.from(await (await fetch(link)).arrayBuffer());
const onDisk = () => mediaOnDisk(server.context);
const reread = ({ id }: { id: string }) => lifter.call(wallApi.get, { params: { id } });

/** The refusal of an upload, which must leave nothing on the disk. */
async function refusalOf(parts: Record<string, Buffer | string>, client: TestClient = lifter) {
  const before = await onDisk();
  const refusal = await client.refusal(mediaApi.upload, { form: formOf(parts) });
  expect(await onDisk()).toEqual(before);
  return refusal;
}

describe('an upload', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'in orientation %i is served upright',
    async (orientation) => {
      const { url, thumbUrl, width, height } = await upload(
        lifter,
        await samplePhoto({ orientation }),
      );
      expect([width, height]).toEqual([300, 200]);
      for (const served of [await download(url), await download(thumbUrl)]) {
        expect(await redCorner(await scratchFile(served))).toBe('top left');
        expect((await sharp(served).metadata()).exif).toBeUndefined();
      }
    },
  );

  test('in HEIC is served as a JPEG', async () => {
    const response = await fetch((await upload(lifter, sampleHeic())).url);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect((await sharp(await response.arrayBuffer()).metadata()).format).toBe('jpeg');
  });

  test('of a turned video is upright, loses its location and serves ranges', async () => {
    const video = await upload(lifter, await sampleVideo({ format: 'mov', rotation: 90 }));
    const served = await download(video.url);
    expect(video).toMatchObject({ mediaType: 'video', width: 64, height: 96 });
    expect([served.includes(SAMPLE_LOCATION), served.includes(SAMPLE_DEVICE)]).toEqual([
      false,
      false,
    ]);

    const part = await fetch(video.url, { headers: { range: 'bytes=4-7' } });
    expect([part.status, await part.text()]).toEqual([206, 'ftyp']);
  });

  test('of 60.08 s is accepted', async () => {
    const { durationSec } = await upload(lifter, await sampleVideo({ durationSec: 60.08 }));
    expect(durationSec).toBeCloseTo(60.08, 1);
  });

  test('that is repeated under its id is stored once, and the id is no use to others', async () => {
    const id = nanoid();
    const first = await upload(lifter, undefined, id);
    const stored = await onDisk();
    expect(await upload(lifter, await samplePhoto({ width: 50 }), id)).toEqual(first);

    const form = formOf({ file: await samplePhoto({ width: 50 }) });
    const refusal = await (await server.signUp()).refusal(mediaApi.upload, { query: { id }, form });
    expect(refusal.code).toBe('id_taken');
    expect(await onDisk()).toEqual(stored);
    expect((await sharp(await download(first.url)).metadata()).width).toBe(300);
  });
});

describe('a refused upload names the cause and leaves no file', () => {
  test('check 10: a 90 s video, even one that claims 10 s', async () => {
    for (const file of [await sampleVideo({ durationSec: 90 }), await lyingVideo(90, 10)]) {
      expect(await refusalOf({ file })).toMatchObject({
        status: 422,
        message: 'This video is 90 seconds long. The limit is 60 seconds.',
      });
    }
  });

  const padded = async (file: Promise<Buffer>, bytes: number) => Buffer.concat([await file], bytes);
  const half = async (file: Promise<Buffer>) => (await file).subarray(0, (await file).length / 2);

  test.each([
    ['text', async () => 'Not a photo', 'media_unsupported'],
    ['nothing', async () => '', 'media_empty'],
    ['half a photo', () => half(samplePhoto({ grainy: true })), 'media_damaged'],
    ['half a video', () => half(sampleVideo()), 'media_damaged'],
    [
      'a byte over 10 MB',
      () => padded(samplePhoto(), MAX_MEDIA_BYTES.photo + 1),
      'media_too_large',
    ],
    [
      'a byte over 100 MB',
      () => padded(sampleVideo(), MAX_MEDIA_BYTES.video + 1),
      'media_too_large',
    ],
    ['120 MB', () => padded(sampleVideo(), MAX_MEDIA_BYTES.video * 1.2), 'media_too_large'],
  ])('%s', async (_name, make, code) => {
    expect((await refusalOf({ file: await make() })).code).toBe(code);
  });

  test('exactly 10 MB is within the limit', async () => {
    const photo = await upload(lifter, await padded(samplePhoto(), MAX_MEDIA_BYTES.photo));
    expect(photo.mediaType).toBe('photo');
  });

  test('a form without a file, a broken form and no form', async () => {
    const photo = await samplePhoto();
    expect(await refusalOf({ poster: photo })).toMatchObject({ status: 400, field: 'file' });
    expect(await refusalOf({ picture: photo })).toMatchObject({ status: 400, field: 'file' });
    expect((await lifter.refusal(mediaApi.upload, { body: {} })).status).toBe(400);
    for (const type of ['multipart/form-data', 'multipart/form-data; boundary=x']) {
      const { status } = await fetch(`${server.url}/api/media`, {
        method: 'POST',
        headers: { authorization: `Bearer ${lifter.accessToken()}`, 'content-type': type },
        body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
      });
      expect(status).toBe(400);
    }
  });

  test('a connection that drops', async () => {
    const before = await onDisk();
    const sending = request(`${server.url}/api/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${lifter.accessToken()}`,
        'content-type': 'multipart/form-data; boundary=x',
      },
    }).on('error', () => {});
    sending.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    sending.write(Buffer.alloc(200_000));
    await expect.poll(onDisk, { timeout: 20_000 }).not.toEqual(before);
    sending.destroy();
    await expect.poll(onDisk, { timeout: 20_000 }).toEqual(before);
  });

  test('a disk that fills up between two files', async () => {
    const { files } = server.context;
    const putFile = files.putFile.bind(files);
    const full = vi.spyOn(files, 'putFile').mockImplementationOnce(putFile);
    full.mockRejectedValueOnce(Object.assign(new Error('No space'), { code: 'ENOSPC' }));
    onTestFinished(() => full.mockRestore());
    const before = await onDisk();
    const id = nanoid();

    await expect(upload(lifter, undefined, id)).rejects.toThrow(/507.*run out of space/);
    expect(await onDisk()).toEqual(before);
    expect(await statusOf((await upload(lifter, undefined, id)).url)).toBe(200);
  });
});

describe('a link', () => {
  test('is the same all day, and ends after the next', async () => {
    server.clock.set('2030-05-01T08:00:00Z');
    const post = await postMedia(lifter);
    server.clock.advance(15 * HOUR_MS);
    expect((await reread(post)).mediaUrl).toBe(post.mediaUrl);
    server.clock.advance(DAY_MS);
    expect(await statusOf(post.mediaUrl)).toBe(200);
    server.clock.advance(2 * HOUR_MS);
    expect(await statusOf(post.mediaUrl)).toBe(404);
    expect(await statusOf((await reread(post)).mediaUrl)).toBe(200);
  });

  test('opens nothing once any part of it is changed', async () => {
    const [post, another] = [await postMedia(lifter), await postMedia(lifter)];
    const changed = [
      post.thumbUrl.replace('/thumb', '/full'),
      post.thumbUrl.replace(post.mediaId, another.mediaId),
      post.thumbUrl.replace(lifter.id, (await server.signUp()).id),
      post.thumbUrl.replace('expires=', 'expires=9'),
      post.thumbUrl.split('?')[0]!,
    ];
    expect(await Promise.all(changed.map(statusOf))).toEqual([404, 404, 404, 404, 404]);
  });
});

describe('who may upload', () => {
  test('in Onboarding, a photo for the avatar and nothing else', async () => {
    const body = { email: 'new@example.com', password: TEST_PASSWORD };
    const { accessToken } = await server.anonymous.call(authApi.register, { body });
    const newcomer = new TestClient(server.url, () => accessToken);
    const { id: mediaId } = await upload(newcomer);
    await newcomer.call(mediaApi.setAvatar, { body: { mediaId } });

    expect(await statusOf((await newcomer.call(meApi.get)).avatarUrl!)).toBe(200);
    expect((await refusalOf({ file: await sampleVideo() }, newcomer)).code).toBe(
      'profile_required',
    );
    await expect(postMedia(newcomer, { mediaId })).rejects.toThrow('profile_required');
  });

  test('nobody who has no subscription', async () => {
    const lapsed = await server.signUp({ subscription: 'none' });
    const refusal = await refusalOf({ file: await samplePhoto() }, lapsed);
    expect(refusal.code).toBe('subscription_expired');
  });

  test('an avatar is an own photo', async () => {
    const video = await upload(lifter, await sampleVideo());
    const foreign = await upload(await server.signUp());
    const refusalFor = (mediaId: string) =>
      lifter.refusal(mediaApi.setAvatar, { body: { mediaId } });
    expect((await refusalFor(video.id)).status).toBe(400);
    expect((await refusalFor(foreign.id)).status).toBe(404);
  });
});

test('the sweep removes what nothing uses, and only that', async () => {
  const sweepAfter = async (ms: number) => {
    server.clock.advance(ms);
    await server.runJob(SWEEP_JOB);
    return (await onDisk()).length;
  };
  const filesEach = 2;
  const start = await sweepAfter(2 * DAY_MS);
  const [unused, shared, oldAvatar] = [
    await upload(lifter),
    await upload(lifter),
    await upload(lifter),
  ];
  const deleted = [await postMedia(lifter), await postMedia(lifter, { mediaId: shared.id })];
  const kept = await postMedia(lifter, { mediaId: shared.id });
  for (const mediaId of [oldAvatar.id, (await upload(lifter)).id]) {
    await lifter.call(mediaApi.setAvatar, { body: { mediaId } });
  }
  for (const { id } of deleted) await lifter.call(wallApi.delete, { params: { id } });

  expect(await sweepAfter(23 * HOUR_MS)).toBe(start + 3 * filesEach);
  expect(await sweepAfter(2 * HOUR_MS)).toBe(start + 2 * filesEach);
  expect(await statusOf((await reread(kept)).mediaUrl)).toBe(200);
  expect(await statusOf((await lifter.call(meApi.get)).avatarUrl!)).toBe(200);
  await expect(postMedia(lifter, { mediaId: unused.id })).rejects.toThrow('media_missing');
});

describe('a posted video', () => {
  const posterCorner = async (link: string | null) =>
    redCorner(await scratchFile(await download(link!)));

  test('without ffmpeg keeps the poster that was sent, or a plain one', async () => {
    vi.stubEnv('PATH', scratchDirectory());
    onTestFinished(() => void vi.unstubAllEnvs());
    const form = formOf({ file: await sampleVideo(), poster: await samplePhoto() });
    const { id: mediaId } = await lifter.call(mediaApi.upload, { query: {}, form });
    const withPoster = await postMedia(lifter, { mediaId });
    const without = await postMedia(lifter, { file: await sampleVideo() });
    await server.runJob(COPY_JOB);

    expect(await reread(withPoster)).toEqual(withPoster);
    expect(await statusOf(withPoster.mediaUrl)).toBe(200);
    expect(await posterCorner(withPoster.posterUrl)).toBe('top left');
    expect(await posterCorner(without.posterUrl)).toBe('');
  });

  test('with ffmpeg gains an MP4 copy and a real poster, and its old link lives on', async (run) => {
    if (!(await hasFfmpeg())) run.skip();
    const before = await postMedia(lifter, { file: await sampleVideo({ format: 'webm' }) });
    await server.runJob(COPY_JOB);
    const after = await reread(before);

    const typeOf = async (link: string) =>
      (await fetch(link, { method: 'HEAD' })).headers.get('content-type');
    expect(await typeOf(before.mediaUrl)).toBe('video/webm');
    expect(await typeOf(after.mediaUrl)).toBe('video/mp4');
    expect(await posterCorner(after.posterUrl)).toBe('top left');
    expect(after.thumbUrl).not.toBe(before.thumbUrl);
  });
});
