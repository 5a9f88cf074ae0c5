import { musicApi, type Genre, type Track } from '@social-gym/domain/music';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { announceVideo } from '@/services/audio-focus';
import { refreshMe } from '@/store/me';
import { usePlayer } from '@/store/player';
import { signOut } from '@/store/session';
import { newDevice, renderScreen, restartDevice } from '@/testing/device';
import { system } from '@/testing/fake-audio';
import { FakeServer } from '@/testing/fake-server';

import { MiniPlayer } from './MiniPlayer';
import { MusicScreen } from './MusicScreen';

const mockFiles = new Set<string>();
let mockArrivingBytes = 0;

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('expo-audio', () => jest.requireActual('@/testing/fake-audio'));
jest.mock('@/services/track-files', () => ({
  trackFilesOf: () => ({
    download: async (name: string) => mockFiles.add(name) && mockArrivingBytes,
    open: async (name: string) =>
      mockFiles.has(name) ? { uri: `file:///${name}`, close() {} } : null,
    remove: async (name: string) => void mockFiles.delete(name),
    erase: async () => mockFiles.clear(),
  }),
}));

const BACKGROUND_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

let server: FakeServer;
let day: number;

const trackOf = (title: string, genre: Genre): Track => ({
  id: title,
  title,
  genre,
  durationSec: 120,
  sizeBytes: 1000,
  audioUrl: `https://gym.example/${title}/audio.m4a?day=${day}`,
  artUrl: `https://gym.example/${title}/art.webp`,
});
const player = () => system.players.at(-1)!;
const settle = (work: () => unknown) => act(async () => void (await work()));
const press = async (name: string | RegExp) => {
  const button = await screen.findByRole('button', { name });
  await settle(() => void fireEvent.press(button));
};
const report = (status = {}) => settle(() => player().report(status));

beforeEach(async () => {
  Object.assign(system, { players: [], mode: null });
  mockFiles.clear();
  mockArrivingBytes = 1000;
  day = 1;
  server = new FakeServer();
  server.on(musicApi.list, ({ query }) =>
    query.cursor
      ? { items: [trackOf('Drift', 'liquid-dnb')], nextCursor: null }
      : {
          items: [trackOf('Undertow', 'liquid-dnb'), trackOf('Forge', 'industrial-techno')],
          nextCursor: 'more',
        },
  );
  await newDevice(server);
  renderScreen(<MusicScreen />);
});

test('check 11: a track plays in the background mode, with controls on the lock screen', async () => {
  await press('Liquid DnB');
  expect(system).toEqual({ players: [], mode: null });
  await press(/^Undertow/);
  expect(system.mode).toEqual(BACKGROUND_MODE);
  expect(player()).toMatchObject({
    playing: true,
    options: { keepAudioSessionActive: true },
    lockScreen: { title: 'Undertow', artist: 'Liquid DnB' },
  });

  // A locked phone runs no timers and shows no screen.
  screen.unmount();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await report({ didJustFinish: true, playing: false });
  jest.useRealTimers();
  expect(system.players).toHaveLength(1);
  expect(player()).toMatchObject({
    uri: trackOf('Drift', 'liquid-dnb').audioUrl,
    playing: true,
    lockScreen: { title: 'Drift' },
    lockScreenActivations: 1,
  });
});

test('the buttons follow a pause from the lock screen, but not a wait for the network', async () => {
  await press('Play');
  const aboutTrackBefore = { isLoaded: true, timeControlStatus: 'paused' };
  await settle(() => player().listener?.(aboutTrackBefore));
  await report({ playing: false, isBuffering: true });
  expect(screen.getByRole('button', { name: 'Pause' })).toBeTruthy();
  await report({ playing: false });
  await press('Play');
  expect(player().playing).toBe(true);
});

test('a screen reader can seek, and progress does not render the mini player', async () => {
  await press('Play');
  await report({ currentTime: 30.4 });
  const increment = { nativeEvent: { actionName: 'increment' } };
  await settle(() => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', increment));
  expect(player().currentTime).toBe(35);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:35 of 2:00' });

  screen.unmount();
  const onRender = jest.fn();
  renderScreen(
    <Profiler id="bar" onRender={onRender}>
      <MiniPlayer />
    </Profiler>,
  );
  onRender.mockClear();
  for (const currentTime of [36, 37]) await report({ currentTime });
  expect(onRender).not.toHaveBeenCalled();
});

test('the music waits for an audible video, and takes the audio mode back after any', async () => {
  await press('Play');
  let endVideo = () => {};
  await settle(() => (endVideo = announceVideo(false)));
  expect(player().playing).toBe(true);
  system.mode = null;
  await settle(endVideo);
  expect(system.mode).toEqual(BACKGROUND_MODE);

  await settle(() => announceVideo(true));
  expect(player().playing).toBe(false);
  await settle(endVideo);
  expect(player().playing).toBe(true);

  await press('Pause');
  await settle(() => announceVideo(true));
  await settle(endVideo);
  expect(player().playing).toBe(false);
});

test.each([
  ['sign-out', () => signOut()],
  [
    'a lapse',
    () => {
      server.me.subscription = {
        status: 'expired',
        plan: 'annual',
        expiresAt: server.me.createdAt,
      };
      return refreshMe();
    },
  ],
])('%s stops the music and hides the mini player', async (_, end) => {
  await press('Play');
  screen.unmount();
  renderScreen(<MiniPlayer />);
  await settle(end);
  expect(player()).toMatchObject({ playing: false, lockScreen: null, isReleased: true });
  expect(screen.queryByRole('button')).toBeNull();
});

test('an expired link is renewed, and a broken stream goes on from where it stopped', async () => {
  await press('Play');
  day = 3;
  await report({ error: 'Source error' });
  await waitFor(() => expect(player().uri).toContain('day=3'));

  await report({ currentTime: 42 });
  server.fateOf = () => 'unreachable';
  await report({ error: 'Source error' });
  await screen.findByText(/Undertow cannot be played. The server cannot be reached/);
  server.fateOf = () => 'delivered';
  await press('Try again');
  await report();
  expect(player()).toMatchObject({ playing: true, currentTime: 42 });
});

test('a download that arrives short is not kept, and can be tried again', async () => {
  mockArrivingBytes = 400;
  await press('Download Drift');
  await screen.findByText(/Not downloaded. The connection broke off/);
  expect(mockFiles.size).toBe(0);

  mockArrivingBytes = 1000;
  await press('Try again');
  await press('Remove download of Drift');
  expect([...mockFiles]).toEqual(['Drift.m4a']);
  await press('Remove download');
  await screen.findByRole('button', { name: 'Download Drift' });
  expect(mockFiles.size).toBe(0);
});

test('when the signal goes, the queue moves on to a download', async () => {
  await press('Download Drift');
  await screen.findByRole('button', { name: 'Remove download of Drift' });
  await press('Play');
  await report({ didJustFinish: true });
  expect(usePlayer.getState()?.track.title).toBe('Forge');
  server.fateOf = () => 'unreachable';
  await report({ error: 'Source error' });
  await waitFor(() => expect(player()).toMatchObject({ uri: 'file:///Drift.m4a', playing: true }));
});

test('downloads outlast a restart, and are erased with the account', async () => {
  await press('Download Forge');
  await screen.findByRole('button', { name: 'Remove download of Forge' });
  screen.unmount();
  server.fateOf = () => 'unreachable';
  await restartDevice();
  renderScreen(<MusicScreen />);
  await screen.findByRole('button', { name: 'Download Drift' });
  await press(/^Forge/);
  expect(player().uri).toBe('file:///Forge.m4a');

  screen.unmount();
  await signOut({ erase: true });
  expect(mockFiles.size).toBe(0);
});
