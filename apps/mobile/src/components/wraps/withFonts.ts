/** A phone captures the view where it stands, with its fonts. See the browser's twin. */
export function withFonts<Result>(capture: () => Promise<Result>): Promise<Result> {
  return capture();
}
