function register(): void {
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('The app will need a connection to start.', error);
  });
}

// Browsers offer service workers only on https and localhost, and only a built app has one.
if (!__DEV__ && 'serviceWorker' in navigator) {
  // The worker downloads every screen, so it waits until the first one is under way.
  window.addEventListener('load', () => setTimeout(register, 1000));
}

export {};
