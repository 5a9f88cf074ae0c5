export function startCheers(): () => void {
  return () => {};
}
