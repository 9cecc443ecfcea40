import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny'

/** An MP4 container with a video track of one second. Its only frame is not decodable. */
export async function buildVideoBytes(): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  const source = new EncodedVideoPacketSource('vp9')
  output.addVideoTrack(source)
  await output.start()
  await source.add(new EncodedPacket(new Uint8Array(16), 'key', 0, 1), { decoderConfig: { codec: 'vp09.00.10.08', codedWidth: 16, codedHeight: 16 } })
  await output.finalize()
  return new Uint8Array(output.target.buffer ?? [])
}
