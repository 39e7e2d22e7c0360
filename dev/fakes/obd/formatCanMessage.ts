import { formatHexByte } from '../../../src/services/obd/hex';

const ENGINE_ADDRESS = '7E8';
const FIRST_FRAME_BYTE_COUNT = 6;
const FRAME_BYTE_COUNT = 7;
const PADDING_BYTE = 0xaa;

function formatBytes(bytes: number[]): string {
  return bytes.map(byte => `${formatHexByte(byte)} `).join('');
}

function splitIntoFrames(bytes: number[]): number[][] {
  const frames = [bytes.slice(0, FIRST_FRAME_BYTE_COUNT)];
  for (let start = FIRST_FRAME_BYTE_COUNT; start < bytes.length; start += FRAME_BYTE_COUNT) {
    frames.push(
      Array.from({ length: FRAME_BYTE_COUNT }, (_, index) => bytes[start + index] ?? PADDING_BYTE),
    );
  }
  return frames;
}

/** Returns the lines that an ELM327 prints for a message of up to 255 bytes on 11-bit CAN. */
export function formatCanMessage(bytes: number[], hasHeaders: boolean): string[] {
  if (bytes.length <= FRAME_BYTE_COUNT) {
    return [
      hasHeaders
        ? `${ENGINE_ADDRESS} ${formatBytes([bytes.length, ...bytes])}`
        : formatBytes(bytes),
    ];
  }
  const frames = splitIntoFrames(bytes);
  if (hasHeaders) {
    return frames.map((frame, index) => {
      const controlBytes = index === 0 ? [0x10, bytes.length] : [0x20 + (index % 16)];
      return `${ENGINE_ADDRESS} ${formatBytes([...controlBytes, ...frame])}`;
    });
  }
  return [
    `0${formatHexByte(bytes.length)}`,
    ...frames.map((frame, index) => `${formatHexByte(index).slice(-1)}: ${formatBytes(frame)}`),
  ];
}
