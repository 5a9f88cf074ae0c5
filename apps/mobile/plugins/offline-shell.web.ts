async function register(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/sw.js');
  // A browser looks for a new build only when a page loads, and an installed app stays open for days.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}

function warn(error: unknown): void {
  console.warn('The app will need a connection to start.', error);
}

// Browsers offer service workers only on https and localhost, and only a built app has one.
if (!__DEV__ && 'serviceWorker' in navigator) {
  // The worker downloads every screen, so it waits until the first one is under way.
  window.addEventListener('load', () => setTimeout(() => register().catch(warn), 1000));
}

export {};
