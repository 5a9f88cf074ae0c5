import Constants from 'expo-constants';

const configured = Constants.expoConfig?.extra?.apiUrl as string | undefined;

/** Set by `EXPO_PUBLIC_API_URL` when the app is built. */
export const serverUrl: string = (configured ?? 'http://localhost:3000').replace(/\/+$/, '');
