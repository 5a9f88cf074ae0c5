/** The server that served the page, unless Expo's development server did. */
export const serverUrl: string = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin;
