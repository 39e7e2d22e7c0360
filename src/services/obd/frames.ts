import { parseHexBytes } from './hex';
import { ObdError } from './ObdError';
import { isCan, type ResponseFormat } from './protocols';

/** ISO 15765-2 numbers the frames of a message with one hexadecimal digit, which wraps around. */
const FRAME_INDEX_COUNT = 16;
const SINGLE_FRAME = '0';
const FIRST_FRAME = '1';
const CONSECUTIVE_FRAME = '2';

interface Message {
  /** The ECU's address in hexadecimal digits; empty without headers. */
  address: string;
  byteCount: number;
  frames: number[][];
}

function startMessage(address: string, lengthDigits: string, frames: number[][]): Message {
  const [highByte = 0, lowByte = 0] = parseHexBytes(lengthDigits.padStart(4, '0'));
  return { address, byteCount: highByte * 256 + lowByte, frames };
}

function createSingleFrameMessage(address: string, digits: string): Message {
  const bytes = parseHexBytes(digits);
  return { address, byteCount: bytes.length, frames: [bytes] };
}

function isComplete({ frames, byteCount }: Message): boolean {
  return frames.flat().length >= byteCount;
}

function appendFrame(
  messages: Message[],
  address: string,
  indexDigit: string,
  digits: string,
): void {
  const message = messages.find(
    candidate =>
      candidate.address === address &&
      !isComplete(candidate) &&
      candidate.frames.length % FRAME_INDEX_COUNT === parseInt(indexDigit, 16),
  );
  if (!message) {
    throw new ObdError('MALFORMED_RESPONSE', `frame index ${indexDigit} is out of sequence`);
  }
  message.frames.push(parseHexBytes(digits));
}

/** A long message is printed as its length (`00E`), then one line per frame (`0:`, `1:`, ...). */
function collectHeaderlessMessages(lines: string[]): Message[] {
  const messages: Message[] = [];
  for (const line of lines) {
    if (line.charAt(1) === ':') {
      appendFrame(messages, '', line.charAt(0), line.slice(2));
    } else if (line.length === 3) {
      messages.push(startMessage('', line, []));
    } else {
      messages.push(createSingleFrameMessage('', line));
    }
  }
  return messages;
}

/** Each line is an address, a digit for the frame type, the length or frame index, and the data. */
function collectCanMessages(lines: string[], addressLength: number): Message[] {
  const messages: Message[] = [];
  for (const line of lines) {
    const address = line.slice(0, addressLength);
    const frame = line.slice(addressLength);
    switch (frame.charAt(0)) {
      case SINGLE_FRAME:
        messages.push(startMessage(address, frame.slice(1, 2), [parseHexBytes(frame.slice(2))]));
        break;
      case FIRST_FRAME:
        messages.push(startMessage(address, frame.slice(1, 4), [parseHexBytes(frame.slice(4))]));
        break;
      case CONSECUTIVE_FRAME:
        appendFrame(messages, address, frame.charAt(1), frame.slice(2));
        break;
      default:
        throw new ObdError('MALFORMED_RESPONSE', `line "${line}" has no known frame type`);
    }
  }
  return messages;
}

/** Each line is three header bytes, the data, and a checksum that the adapter has verified. */
function collectLegacyMessages(lines: string[]): Message[] {
  return lines.map(line => createSingleFrameMessage(line.slice(4, 6), line.slice(6, -2)));
}

function collectMessages(lines: string[], { protocol, hasHeaders }: ResponseFormat): Message[] {
  if (!hasHeaders) {
    return collectHeaderlessMessages(lines);
  }
  return isCan(protocol)
    ? collectCanMessages(lines, protocol === 'can11' ? 3 : 8)
    : collectLegacyMessages(lines);
}

/** Returns the bytes of each message without framing and padding, the lowest ECU address first. */
export function assembleMessages(lines: string[], format: ResponseFormat): number[][] {
  const compactLines = lines.map(line => line.replace(/ /g, '').toUpperCase());
  const messages = collectMessages(compactLines, format);
  const truncatedMessage = messages.find(message => !isComplete(message));
  if (truncatedMessage) {
    throw new ObdError(
      'MALFORMED_RESPONSE',
      `a message is shorter than its byteCount ${truncatedMessage.byteCount}`,
    );
  }
  return messages
    .sort((a, b) => a.address.localeCompare(b.address))
    .map(({ frames, byteCount }) => frames.flat().slice(0, byteCount));
}
