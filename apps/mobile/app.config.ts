import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const id = 'app.socialgym';
const navy = '#0D1B2A';
const apiUrl = process.env.EXPO_PUBLIC_API_URL || undefined;
const server = apiUrl ? new URL(apiUrl) : undefined;

const config: ExpoConfig = {
  name: 'Social Gym',
  slug: 'social-gym',
  scheme: 'socialgym',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: id,
    config: { usesNonExemptEncryption: false },
    // iOS offers a passkey only to an app that is associated with the server's https domain.
    associatedDomains:
      server?.protocol === 'https:' ? [`webcredentials:${server.hostname}`] : undefined,
  },
  android: {
    package: id,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: navy,
    },
    // Without exact alarms, the end of a rest reaches a locked phone late.
    permissions: ['SCHEDULE_EXACT_ALARM', 'POST_NOTIFICATIONS', 'VIBRATE'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: navy },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    // Turning this plugin's background playback off would remove the music's background mode too.
    'expo-video',
    [
      'expo-image-picker',
      {
        photosPermission:
          'Social Gym uses the photos and videos you pick for the Wall and your avatar.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#D92D20' }],
    ['./plugins/with-async-storage-size', { megabytes: 256 }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl },
};

export default config;
