// In Chromium, NetInfo listens only for a change of connection type, which misses going offline.
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
