import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import { unescape } from 'node:querystring';
import { ApiError, createFieldError } from '../api-error';

export interface UploadLimits {
  fieldName: string;
  maxCount: number;
  /** For each file, in units of 1,048,576 bytes. */
  maxMb: number;
}

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

const MAX_JSON_KB = 256;
const MAX_FIELD_KB = 16;
const MAX_FIELD_COUNT = 80;
const MAX_FILE_NAME_LENGTH = 120;
const MB = 1024 * 1024;
const IDLE_TIMEOUT_MS = 20_000;
const MIN_BYTES_PER_SECOND = 1024;

const parseJson = express.json({ limit: MAX_JSON_KB * 1024 });

function createMultipartParser(limits: UploadLimits): RequestHandler {
  return multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: limits.maxMb * MB,
      files: limits.maxCount,
      fields: MAX_FIELD_COUNT,
      fieldArrayIndexLimit: MAX_FIELD_COUNT,
      fieldNestingDepth: 1,
      fieldSize: MAX_FIELD_KB * 1024,
    },
  }).array(limits.fieldName);
}

function toUploadError(error: multer.MulterError, limits: UploadLimits): ApiError {
  switch (error.code) {
    case 'LIMIT_FILE_SIZE':
      return new ApiError('file_too_large', { maxMb: limits.maxMb });
    case 'LIMIT_FILE_COUNT':
      return new ApiError('too_many_files', { maxCount: limits.maxCount });
    case 'LIMIT_FIELD_VALUE':
      return new ApiError('body_too_large', { maxKb: MAX_FIELD_KB });
    case 'LIMIT_UNEXPECTED_FILE':
      return createFieldError(error.field ?? limits.fieldName, 'invalid_value');
    default:
      return new ApiError('malformed_request');
  }
}

function toBodyError(error: unknown, limits: UploadLimits | undefined): ApiError {
  if (limits && error instanceof multer.MulterError) return toUploadError(error, limits);
  const isTooLarge = error instanceof Error && 'type' in error && error.type === 'entity.too.large';
  return isTooLarge
    ? new ApiError('body_too_large', { maxKb: MAX_JSON_KB })
    : new ApiError('malformed_request');
}

/**
 * Calls `onTimeout` when the body arrives slower than `MIN_BYTES_PER_SECOND`. A tap is timed at
 * its arrival, so a request must not be opened early and completed later.
 */
function watchTransferRate(request: Request, onTimeout: () => void): NodeJS.Timeout {
  let previousByteCount = request.socket.bytesRead;
  return setInterval(() => {
    const byteCount = request.socket.bytesRead;
    if (byteCount - previousByteCount < (MIN_BYTES_PER_SECOND * IDLE_TIMEOUT_MS) / 1000)
      onTimeout();
    previousByteCount = byteCount;
  }, IDLE_TIMEOUT_MS);
}

function toUploadedFile(file: Express.Multer.File): UploadedFile {
  // React Native percent-encodes a part's file name.
  const characters = [...unescape(file.originalname).replace(/\p{C}/gu, '')];
  return { name: characters.slice(-MAX_FILE_NAME_LENGTH).join(''), bytes: file.buffer };
}

/** Parses the JSON or multipart body into `request.body`, and returns the uploaded files. */
export async function readBody(
  request: Request,
  response: Response,
  limits: UploadLimits | undefined,
): Promise<UploadedFile[]> {
  if (request.method === 'GET') return [];
  if (request.destroyed) throw new ApiError('malformed_request');

  const parse = limits && request.is('multipart') ? createMultipartParser(limits) : parseJson;
  let rateTimer: NodeJS.Timeout | undefined;
  await new Promise<void>((resolve, reject) => {
    rateTimer = watchTransferRate(request, () => reject(new ApiError('request_timeout')));
    parse(request, response, (error?: unknown) =>
      error ? reject(toBodyError(error, limits)) : resolve(),
    );
  }).finally(() => clearInterval(rateTimer));
  return Array.isArray(request.files) ? request.files.map(toUploadedFile) : [];
}
