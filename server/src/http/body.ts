import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';

const BODY_PARSERS = {
  'application/json': promisify(express.json({ limit: '64kb' })),
  // The image decoder, not the Content-Type header, decides whether the bytes are an image.
  'image/jpeg': promisify(express.raw({ limit: '8mb', type: () => true })),
};

export type MediaType = keyof typeof BODY_PARSERS;

/** Called after authentication, so that an anonymous client cannot make the server buffer a photo. */
export async function readBody(
  request: Request,
  response: Response,
  mediaType: MediaType = 'application/json',
): Promise<unknown> {
  await BODY_PARSERS[mediaType](request, response);
  return request.body ?? {};
}
