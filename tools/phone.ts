// Serves the API to the local network and starts Expo, so a phone on the same Wi-Fi can open both.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const address = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
const url = process.env.PUBLIC_URL ?? (address && `http://${address}:${process.env.PORT ?? 3000}`);
if (!url) {
  console.error('This computer is on no network. Join the Wi-Fi of the phone, or set PUBLIC_URL.');
  process.exit(1);
}

const server = spawn(process.execPath, ['apps/server/dist/cli.mjs', 'serve'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { HOST: '0.0.0.0', ...process.env },
});
const expo = spawn(process.execPath, ['../../node_modules/expo/bin/cli', 'start', '--lan'], {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: url, EXPO_NO_TELEMETRY: '1' },
});

function stopBoth(code: number | null): void {
  process.exitCode ||= code ?? 0;
  server.kill();
  expo.kill();
}
server.on('exit', stopBoth);
expo.on('exit', stopBoth);
process.on('SIGINT', () => stopBoth(0)).on('SIGTERM', () => stopBoth(0));
