export function ResumeBar(): null {
  return null;
}
