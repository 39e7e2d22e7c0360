const PROMPT = '>';
/** Bounds the memory that a device without a prompt can take. Real responses are far shorter. */
const MAX_RESPONSE_LENGTH = 16_384;

/** Joins Bluetooth notifications into responses, each of which ends with the prompt. */
export class ResponseBuffer {
  private text = '';

  /** Returns the responses that `bytes` completes. */
  appendBytes(bytes: Uint8Array): string[] {
    const responses: string[] = [];
    for (const byte of bytes) {
      const character = String.fromCharCode(byte);
      if (character === PROMPT) {
        responses.push(this.text + PROMPT);
        this.text = '';
      } else if (this.text.length < MAX_RESPONSE_LENGTH) {
        this.text += character;
      }
    }
    return responses;
  }
}
