/** Two tabs would overwrite each other's storage, so the newest tab takes over from the rest. */
export function claimStorage(onReplaced: () => void): void {
  const channel = new BroadcastChannel('social-gym');
  channel.addEventListener('message', onReplaced);
  channel.postMessage('opened');
}

export function restartApp(): void {
  location.reload();
}
