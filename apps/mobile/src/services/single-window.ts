/** A phone runs one copy of the app, so nothing can take its place. */
export function claimStorage(_onReplaced: () => void): void {}

export function restartApp(): void {}
