export function startTemplates(): () => void {
  return () => {};
}
