export function startUploads(): () => void {
  return () => {};
}
