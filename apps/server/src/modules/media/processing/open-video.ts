import { FilePathSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';

export async function withVideo<T>(path: string, work: (input: Input) => Promise<T>): Promise<T> {
  const input = new Input({
    source: new FilePathSource(path),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}
