import type { SharedFile } from './share-file';

const DOWNLOAD_WINDOW_MS = 60_000;

function download(file: File): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_WINDOW_MS);
}

/** Shares the file where the browser can, and downloads it otherwise. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const content = 'text' in shared ? shared.text : await (await fetch(shared.uri)).blob();
  const file = new File([content], shared.name, { type: shared.mimeType });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    // A browser refuses some types, and any file that took too long after the tap to make.
    if (error.name !== 'AbortError') download(file);
  });
}

/** A browser keeps no copy. */
export async function clearSharedFiles(): Promise<void> {}
