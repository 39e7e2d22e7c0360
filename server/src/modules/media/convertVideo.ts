import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';
import { FieldError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import type { MediaProperties } from './media.schemas.ts';

const DURATION_TOLERANCE_SECONDS = 0.5;

/** mediabunny reads a truncated file up to its last whole packet, without an error. */
async function isTruncated(input: Input): Promise<boolean> {
  for (const track of await input.getTracks()) {
    const declaredSeconds = (await track.getDurationFromMetadata()) ?? 0;
    if (declaredSeconds - (await track.computeDuration()) > DURATION_TOLERANCE_SECONDS) {
      return true;
    }
  }
  return false;
}

/** Copies the picture and the sound into a new MP4 file without tags, which drops the location. */
export async function convertVideo(
  inputPath: string,
  outputPath: string,
): Promise<MediaProperties> {
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF, WEBM] });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack || (await isTruncated(input))) {
      throw new Error('the file is truncated or has no video track');
    }
    // Rounded, because a camera that stops at the limit records a few frames more.
    const durationSeconds = Math.round(await input.computeDuration());
    if (durationSeconds > LIMITS.videoSeconds) {
      throw new FieldError(
        'file',
        'video_too_long',
        `duration ${durationSeconds} s exceeds ${LIMITS.videoSeconds} s`,
      );
    }

    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat(),
        target: new FilePathTarget(outputPath, { chunked: false }),
      }),
      tracks: 'primary',
      tags: {},
      copy: { mode: 'forced' },
      showWarnings: false,
    });
    const [discarded] = conversion.discardedTracks.filter(
      ({ reason }) => reason !== 'discarded_by_user',
    );
    if (discarded) {
      throw new Error(`the ${discarded.track.type} track cannot be copied: ${discarded.reason}`);
    }
    await conversion.execute();
    return {
      type: 'video',
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      durationSeconds,
    };
  } finally {
    input.dispose();
  }
}
