import {
  type Input,
  type InputAudioTrack,
  Logging,
  LogLevel,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
  WebMOutputFormat,
} from 'mediabunny';

import { FileSink } from './file-sink';
import { withVideo } from './open-video';
import { damaged, enforceLimits, MediaRefusal, NO_PICTURE, UNPLAYABLE_VIDEO } from './refusal';
import { copyAudioTrack, copyVideoTrack, interleave } from './track-copy';
import { isCutShort } from './truncation';

// The demuxer prints its complaints, which would break up the JSON log.
Logging.level = LogLevel.Silent;

export interface RemuxTask {
  filePath: string;
  format: 'mp4' | 'webm';
  outputPath: string;
}

export interface RemuxedVideo {
  contentType: string;
  width: number;
  height: number;
  durationSec: number;
}

/** Copies the picture and the sound, and nothing else, into a new file that starts fast. */
export async function remuxVideo(task: RemuxTask): Promise<RemuxedVideo> {
  if (await isCutShort(task.filePath, task.format)) throw damaged('video');
  return withVideo(task.filePath, (input) => remux(input, task));
}

async function remux(input: Input, task: RemuxTask): Promise<RemuxedVideo> {
  if ((await input.getTracks()).length === 0) throw damaged('video');
  const video = await input.getPrimaryVideoTrack();
  if (!video || (await video.getFirstTimestampOrNull()) === null)
    throw new MediaRefusal(NO_PICTURE);
  const codec = await video.getCodec();
  if (!codec || codec === 'prores') throw new MediaRefusal(UNPLAYABLE_VIDEO);

  const format =
    task.format === 'webm' && new WebMOutputFormat().getSupportedCodecs().includes(codec)
      ? new WebMOutputFormat()
      : new Mp4OutputFormat({ fastStart: 'reserve' });
  const audio = await usableAudio(input, format);
  const tracks = audio ? [video, audio] : [video];

  // The times come from the packets, because a header can claim any length.
  const startSec = Math.max(0, await input.getFirstTimestamp(tracks));
  const durationSec = (await input.computeDuration(tracks)) - startSec;
  const width = await video.getDisplayWidth();
  const height = await video.getDisplayHeight();
  if (!(width > 0 && height > 0 && durationSec >= 0)) throw damaged('video');
  enforceLimits({ mediaType: 'video', width, height, durationSec });

  const sink = new FileSink(task.outputPath);
  try {
    const output = new Output({ format, target: sink.target });
    output.setMetadataTags({ creationTime: null });
    const copies = [await copyVideoTrack(video, output)];
    if (audio) copies.push(await copyAudioTrack(audio, output));
    await output.start();
    await interleave(copies, startSec, () => sink.throwIfFailed());
    await output.finalize();
    sink.throwIfFailed();
  } finally {
    sink.close();
  }
  return { contentType: format.mimeType, width, height, durationSec };
}

/** An iPhone records spatial audio, which few players know, beside an ordinary track. */
function usableAudio(input: Input, format: OutputFormat): Promise<InputAudioTrack | null> {
  return input.getPrimaryAudioTrack({
    async filter(track) {
      const codec = await track.getCodec();
      if (!codec || !format.getSupportedCodecs().includes(codec)) return false;
      return (await track.getFirstTimestampOrNull()) !== null;
    },
  });
}
