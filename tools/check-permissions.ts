// Fails when the phone apps would ask for more, or less, than the product needs.
// It reads the native config that Expo's plugins produce, so it needs no native SDK.
import assert from 'node:assert/strict';

import { expo } from './expo';

type NativeConfig = {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } };
    gradleProperties: { key?: string; value?: string }[];
  };
};

const introspected = JSON.parse(expo(['config', '--type', 'introspect', '--json'])) as {
  _internal: { modResults: NativeConfig };
};
const { ios, android } = introspected._internal.modResults;

function androidPermissions(state: 'requested' | 'blocked'): string[] {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'blocked'))
    .map(({ $ }) => String($['android:name']).replace('android.permission.', ''))
    .sort();
}

assert.deepEqual(androidPermissions('requested'), [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);
// Libraries declare these in their own manifests, so leaving them out is not enough.
assert.deepEqual(androidPermissions('blocked'), ['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
assert.equal(
  android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')?.value,
  '256',
);

assert.deepEqual(
  Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
  ['NSPhotoLibraryUsageDescription'],
);
assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio']);

console.log('The native permissions are as expected.');
