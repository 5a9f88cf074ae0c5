export function BannedScreen(): null {
  return null;
}
