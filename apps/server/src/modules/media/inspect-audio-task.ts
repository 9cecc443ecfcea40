import { registerAacEncoder } from '@mediabunny/aac-encoder'
import type { InputAudioTrack } from 'mediabunny'
import {
  ALL_FORMATS,
  AudioSample,
  AudioSampleSink,
  AudioSampleSource,
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny'
import { OpusDecoder } from 'opus-decoder'

const SAMPLE_RATE = 24_000
const AAC_BITRATE = 48_000

export interface AudioInspection {
  hasVideo: boolean
  durationMs: number
  /** An M4A copy of Opus or PCM audio; null for other codecs, which phones play as they are. */
  playbackBytes: Uint8Array | null
}

registerAacEncoder()

/** mediabunny has no Opus decoder on Node. */
async function* decodeOpus(track: InputAudioTrack): AsyncGenerator<AudioSample> {
  // libopus mixes a stereo stream down when it is asked for one channel.
  const decoder = new OpusDecoder({ sampleRate: SAMPLE_RATE, channels: 1, streamCount: 1, coupledStreamCount: 0, channelMappingTable: [0] })
  await decoder.ready
  let sampleCount = 0
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const { channelData: [data], samplesDecoded } = decoder.decodeFrame(packet.data)
    if (data && samplesDecoded > 0) {
      yield new AudioSample({ data, format: 'f32', numberOfChannels: 1, sampleRate: SAMPLE_RATE, timestamp: sampleCount / SAMPLE_RATE })
      sampleCount += samplesDecoded
    }
  }
  decoder.free()
}

async function encodeM4a(samples: AsyncIterable<AudioSample>): Promise<Uint8Array | null> {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() })
  const source = new AudioSampleSource({ codec: 'aac', bitrate: AAC_BITRATE })
  output.addAudioTrack(source)
  await output.start()
  for await (const sample of samples) {
    await source.add(sample)
    sample.close()
  }
  await output.finalize()
  return output.target.buffer && new Uint8Array(output.target.buffer)
}

async function createPlaybackCopy(track: InputAudioTrack | null): Promise<Uint8Array | null> {
  const codec = await track?.getCodec()
  if (track && codec === 'opus') {
    return encodeM4a(decodeOpus(track))
  }
  if (track && codec?.startsWith('pcm-')) {
    return encodeM4a(new AudioSampleSink(track).samples())
  }
  return null
}

/** A worker task, because decoding is synchronous. */
export default async function inspectAudio(bytes: Uint8Array): Promise<AudioInspection> {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS })
  const hasVideo = await input.getPrimaryVideoTrack() !== null
  return {
    hasVideo,
    durationMs: Math.round(await input.computeDuration() * 1000),
    playbackBytes: hasVideo ? null : await createPlaybackCopy(await input.getPrimaryAudioTrack()),
  }
}
