export function startNotifications(): () => void {
  return () => {};
}
