const HEADER_BYTES = 4;
/** Audio data can resemble one header by chance, but not this many in sequence. */
const MIN_FRAME_COUNT = 3;
const MPEG_1_KILOBITS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KILOBITS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

/** Layer III, by the header's first 15 bits. */
const formatByHeaderPrefix = new Map([
  [0xfffa, { samplesPerFrame: 1152, kilobits: MPEG_1_KILOBITS, sampleRates: [44_100, 48_000, 32_000] }],
  [0xfff2, { samplesPerFrame: 576, kilobits: MPEG_2_KILOBITS, sampleRates: [22_050, 24_000, 16_000] }],
  [0xffe2, { samplesPerFrame: 576, kilobits: MPEG_2_KILOBITS, sampleRates: [11_025, 12_000, 8000] }],
]);

/** Returns the length of the frame at `offset`, or 0 if no frame header is there. */
function getFrameLength(bytes: Buffer, offset: number): number {
  if (offset + HEADER_BYTES > bytes.length) return 0;
  const format = formatByHeaderPrefix.get(bytes.readUInt16BE(offset) & 0xfffe);
  const rateBits = bytes.readUInt8(offset + 2);
  const kilobits = format?.kilobits[rateBits >> 4];
  const sampleRate = format?.sampleRates[(rateBits >> 2) & 0b11];
  if (!kilobits || !sampleRate) return 0;

  const paddingBytes = (rateBits >> 1) & 1;
  return Math.floor((format.samplesPerFrame * kilobits * 1000) / 8 / sampleRate) + paddingBytes;
}

/** Whether `tail`, the last bytes of an MP3 file, ends inside a frame. Tags after the last frame are allowed. */
export function hasPartialLastFrame(tail: Buffer): boolean {
  for (let startOffset = 0; startOffset < tail.length; startOffset++) {
    let endOffset = startOffset;
    let frameCount = 0;
    for (let length = getFrameLength(tail, endOffset); length > 0; length = getFrameLength(tail, endOffset)) {
      endOffset += length;
      frameCount++;
    }
    if (frameCount >= MIN_FRAME_COUNT) return endOffset > tail.length;
  }
  return false;
}
