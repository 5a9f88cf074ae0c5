async function readFont({ style }: CSSFontFaceRule): Promise<[family: string, file: ArrayBuffer]> {
  const [, url = ''] = /url\("(.*?)"\)/.exec(style.getPropertyValue('src')) ?? [];
  const family = style.getPropertyValue('font-family').replaceAll('"', '');
  return [family, await (await fetch(url)).arrayBuffer()];
}

/**
 * A browser's capture lays the page out again in a blank frame, which the service worker does not
 * serve. Offline it would measure the text in another font, so the frame is handed ours.
 */
export async function withFonts<Result>(capture: () => Promise<Result>): Promise<Result> {
  const rules = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules]);
  const fonts = await Promise.all(
    rules.filter((rule) => rule instanceof CSSFontFaceRule).map(readFont),
  );
  const observer = new MutationObserver((changes) => {
    for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
      if (!(node instanceof HTMLIFrameElement)) continue;
      for (const font of fonts) node.contentDocument?.fonts.add(new FontFace(...font));
    }
  });
  observer.observe(document.body, { childList: true });
  return capture().finally(() => observer.disconnect());
}
