import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { convertToApiError } from '../http/errorHandler.ts';
import { parseInput } from '../http/validation.ts';
import { markMessagesRead, sendMessage } from '../modules/chat/service.ts';
import { CLOSE_CODES, type Connection } from './connection.ts';
import { clientFrameSchema, type ClientFrame, type ServerFrameJson } from './frames.ts';

// As much of a message:send frame as a message:error needs to name it.
const identifiedSendSchema = z.object({ type: z.literal('message:send'), clientId: z.string() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function executeFrame(
  context: AppContext,
  userId: string,
  frame: ClientFrame,
): Promise<ServerFrameJson | undefined> {
  switch (frame.type) {
    case 'ping':
      return { type: 'pong' };
    case 'message:read':
      await markMessagesRead(context, userId, frame);
      return undefined;
    case 'message:send': {
      const { id, clientId, sequenceNumber } = await sendMessage(context, userId, frame);
      return { type: 'message:ack', id, clientId, sequenceNumber };
    }
  }
}

function reportFailure(
  context: AppContext,
  connection: Connection,
  input: unknown,
  error: unknown,
): void {
  const { status, code, message, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500) context.logger.error({ err: error }, message);

  // Unlike message:error, closing leaves the message pending, so the client resends it unasked.
  if (code === 'service_unavailable') return connection.close(CLOSE_CODES.tryAgainLater);

  const clientId = identifiedSendSchema.safeParse(input).data?.clientId;
  if (clientId !== undefined) {
    connection.sendFrame({ type: 'message:error', clientId, code, retryAfterSeconds });
  } else if (code === 'validation_failed') {
    connection.close(CLOSE_CODES.invalidFrame);
  }
}

/** Validates, executes and answers one client frame. Never rejects. */
export async function handleFrame(
  context: AppContext,
  connection: Connection,
  text: string,
): Promise<void> {
  const input = parseJson(text);
  try {
    const frame = parseInput(clientFrameSchema, input);
    const reply = await executeFrame(context, connection.session.userId, frame);
    if (reply) connection.sendFrame(reply);
  } catch (error) {
    reportFailure(context, connection, input, error);
  }
}
