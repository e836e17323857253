import type { Response } from 'express';

export interface FileContent {
  fileName: string;
  contentType: string;
  bytes: Buffer;
}

/** Always a download, so that a browser never renders an uploaded file on our origin. */
export function sendFile(response: Response, file: FileContent): void {
  response.attachment(file.fileName).type(file.contentType).send(file.bytes);
}
