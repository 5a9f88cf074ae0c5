import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  type Rotation,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

import { FRAMES_PER_KEY, h264Frames, markedPicture, vp8Frames } from './sample-frames';

/** Text in the samples' metadata, which must not be found in anything that is served. */
export const SAMPLE_LOCATION = '+51.5000-000.1200/';
export const SAMPLE_DEVICE = 'SampleCam';

export interface PhotoOptions {
  format?: 'jpeg' | 'png' | 'webp';
  /** The size when upright. */
  width?: number;
  height?: number;
  /** The EXIF orientation, 1 to 8. */
  orientation?: number;
  /** Adds sensor-like noise, which gives the file the weight of a real photo. */
  grainy?: boolean;
}

/** How a camera stores an upright scene under each orientation: mirrored first, then turned. */
const STORED_TURNS = [0, 0, 180, 180, 270, 270, 90, 90];
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

/** Upright, it is blue with a red top left quarter. It carries a location and a device name. */
export async function samplePhoto(options: PhotoOptions = {}): Promise<Buffer> {
  const { format = 'jpeg', width = 300, height = 200, orientation = 1 } = options;
  const scene = markedPicture(width, height);
  if (options.grainy) {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
    const create = { width: 199, height: 199, channels: 3, background: '#000', noise } as const;
    const tile = await sharp({ create }).ensureAlpha(0.2).png().toBuffer();
    scene.composite([{ input: tile, tile: true }]);
  }
  return sharp(await scene.png({ compressionLevel: 0 }).toBuffer())
    .removeAlpha()
    .flop(MIRRORED_ORIENTATIONS.includes(orientation))
    .rotate(STORED_TURNS[orientation - 1])
    .withMetadata({ orientation })
    .withExif({
      IFD0: { Make: SAMPLE_DEVICE },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .toFormat(format)
    .toBuffer();
}

export interface VideoOptions {
  /** MP4 and MOV hold H.264 and AAC; WebM holds VP8 and Opus. */
  format?: 'mp4' | 'mov' | 'webm';
  durationSec?: number;
  /** Negative for a clip that was trimmed by an edit list, as phones do it. */
  startSec?: number;
  /** Pads the frames by about this much in all. */
  paddingBytes?: number;
  rotation?: Rotation;
  hasPicture?: boolean;
  audioTracks?: number;
  /** Cameras write the index last, which is the default. */
  indexFirst?: boolean;
}

const FRAME_SEC = 1 / 25;
const MONO = { numberOfChannels: 1, sampleRate: 48_000 };
const SILENT_AAC = {
  codec: 'aac',
  config: { codec: 'mp4a.40.2', description: Uint8Array.of(0x11, 0x88), ...MONO },
  packet: Uint8Array.of(0x01, 0x40, 0x00, 0x07),
  packetSec: 1024 / MONO.sampleRate,
} as const;
const SILENT_OPUS = {
  codec: 'opus',
  config: {
    codec: 'opus',
    description: Buffer.from('OpusHead\x01\x01\0\0\x80\xbb\0\0\0\0\0', 'latin1'),
    ...MONO,
  },
  packet: Uint8Array.of(0xf8, 0xff, 0xfe),
  packetSec: 0.02,
} as const;

/** A playable 96 × 64 clip of the same picture, with a location and a device name. */
export async function sampleVideo(options: VideoOptions = {}): Promise<Buffer> {
  const { format = 'mp4', durationSec = 2, startSec = 0, paddingBytes = 0, rotation } = options;
  const { hasPicture = true, audioTracks = 1, indexFirst = false } = options;
  const frames = format === 'webm' ? await vp8Frames() : h264Frames();
  const sound = format === 'webm' ? SILENT_OPUS : SILENT_AAC;
  const IsoFormat = format === 'mov' ? MovOutputFormat : Mp4OutputFormat;
  const output = new Output({
    format:
      format === 'webm'
        ? new WebMOutputFormat()
        : new IsoFormat({ fastStart: indexFirst && 'in-memory', metadataFormat: 'udta' }),
    target: new BufferTarget(),
  });
  output.setMetadataTags({
    comment: SAMPLE_DEVICE,
    raw: { [format === 'webm' ? 'LOCATION' : '©xyz']: SAMPLE_LOCATION },
  });
  const video = new EncodedVideoPacketSource(frames.codec);
  if (hasPicture) output.addVideoTrack(video, { rotation, name: SAMPLE_DEVICE });
  const audios = Array.from(
    { length: audioTracks },
    () => new EncodedAudioPacketSource(sound.codec),
  );
  for (const audio of audios) output.addAudioTrack(audio);
  await output.start();

  const frameCount = hasPicture ? Math.round(durationSec / FRAME_SEC) : 0;
  for (let index = 0; index < frameCount; index++) {
    const sinceKey = index % FRAMES_PER_KEY;
    const data = frames.frame(sinceKey, Math.floor(paddingBytes / frameCount));
    const type = sinceKey === 0 ? 'key' : 'delta';
    const packet = new EncodedPacket(data, type, startSec + index * FRAME_SEC, FRAME_SEC);
    await video.add(packet, { decoderConfig: frames.config });
  }
  for (let index = 0; index < Math.floor(durationSec / sound.packetSec); index++) {
    const timestamp = startSec + index * sound.packetSec;
    const packet = new EncodedPacket(sound.packet, 'key', timestamp, sound.packetSec);
    for (const audio of audios) await audio.add(packet, { decoderConfig: sound.config });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}

/** Where the duration lies after the name of each MP4 header that states one. */
const DURATION_OFFSETS = { mvhd: 20, tkhd: 24, mdhd: 20 };

/** An MP4 whose headers all claim another length than its frames have. */
export async function lyingVideo(durationSec: number, claimedSec: number): Promise<Buffer> {
  const file = await sampleVideo({ durationSec, audioTracks: 0 });
  for (const [box, offset] of Object.entries(DURATION_OFFSETS)) {
    const position = file.lastIndexOf(box) + offset;
    file.writeUInt32BE(
      Math.round((file.readUInt32BE(position) * claimedSec) / durationSec),
      position,
    );
  }
  return file;
}
