import {
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type Output,
} from 'mediabunny';

import { damaged } from './refusal';

/** A minute of 960 fps slow motion fits. */
const MAX_PACKETS = 60_000;
/** Audio decoders need a packet or two before the first one that is heard. */
const LEAD_IN_SEC = 0.1;

/** One track on its way from the upload to the clean file. */
export interface TrackCopy {
  packets: AsyncGenerator<EncodedPacket, void>;
  write(packet: EncodedPacket): Promise<void>;
}

export async function copyVideoTrack(track: InputVideoTrack, output: Output): Promise<TrackCopy> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) throw damaged('video');
  const { packets, maximumPacketCount } = await playedPackets(track, 0);
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
    maximumPacketCount,
  });
  return { packets, write: (packet) => source.add(packet, { decoderConfig }) };
}

export async function copyAudioTrack(track: InputAudioTrack, output: Output): Promise<TrackCopy> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) throw damaged('video');
  const { packets, maximumPacketCount } = await playedPackets(track, -LEAD_IN_SEC);
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source, { maximumPacketCount });
  return { packets, write: (packet) => source.add(packet, { decoderConfig }) };
}

/** Writes the tracks interleaved by time, so that a player can start before it has the whole file. */
export async function interleave(
  copies: TrackCopy[],
  startSec: number,
  afterEach: () => void,
): Promise<void> {
  const heads = new Map<TrackCopy, EncodedPacket>();
  async function advance(copy: TrackCopy): Promise<void> {
    const { value } = await copy.packets.next();
    if (value) heads.set(copy, value);
    else heads.delete(copy);
  }

  for (const copy of copies) await advance(copy);
  while (heads.size > 0) {
    const [copy, packet] = [...heads].reduce((a, b) => (b[1].timestamp < a[1].timestamp ? b : a));
    await copy.write(packet.clone({ timestamp: packet.timestamp - startSec }));
    afterEach();
    await advance(copy);
  }
}

/**
 * A clip trimmed on a phone can still hold what was cut from its start, at negative times. Only the
 * part of that which the decoder needs is kept. The count lets the index go ahead of the data.
 */
async function playedPackets(
  track: InputTrack,
  fromSec: number,
): Promise<{ packets: TrackCopy['packets']; maximumPacketCount: number }> {
  const sink = new EncodedPacketSink(track);
  const first = (await sink.getKeyPacket(fromSec)) ?? (await sink.getFirstKeyPacket());
  const { packetCount } = await track.computePacketStats(MAX_PACKETS);
  if (!first || packetCount >= MAX_PACKETS) throw damaged('video');
  return { packets: sink.packets(first), maximumPacketCount: packetCount };
}
