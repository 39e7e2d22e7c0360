import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { FieldError, HttpError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createSizeError(): HttpError {
  return new FieldError('file', 'media_too_large', `file exceeds ${LIMITS.mediaBytes} bytes`, 413);
}

/** Streams the multipart field `file` into `directory`, and returns the file's path. */
export async function receiveUpload(request: Request, directory: string): Promise<string> {
  if (Number(request.get('Content-Length')) > LIMITS.mediaBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createSizeError();
  }
  const parseBody = promisify(
    multer({
      dest: directory,
      limits: { fileSize: LIMITS.mediaBytes, files: 1, fields: 10 },
    }).single('file'),
  );
  try {
    await parseBody(request, request.res as Response);
  } catch (error) {
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    if (syscall) {
      throw error;
    }
    throw code === 'LIMIT_FILE_SIZE'
      ? createSizeError()
      : new HttpError(400, 'malformed_request', message);
  }
  if (!request.file) {
    throw new FieldError('file', 'validation_failed', 'the multipart field file is missing');
  }
  return request.file.path;
}
