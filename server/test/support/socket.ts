import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import type { ServerFrameJson } from '../../src/realtime/frames.ts';
import { server } from './testServer.ts';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 5 };

type FrameType = ServerFrameJson['type'];
type FrameOfType<Type extends FrameType> = Extract<ServerFrameJson, { type: Type }>;

/** Opens a socket that records its frames, and closes it after the test. */
export async function openSocket(user: { token: string }, baseUrl = server.url) {
  const webSocket = new WebSocket(`${baseUrl}/socket`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  const frames: ServerFrameJson[] = [];
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  webSocket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString())));
  await once(webSocket, 'open');
  onTestFinished(() => webSocket.terminate());

  function sendFrame(frame: object) {
    webSocket.send(JSON.stringify(frame));
  }

  function getFrames<Type extends FrameType>(type: Type) {
    return frames.filter((frame): frame is FrameOfType<Type> => frame.type === type);
  }

  /** Waits for at least `count` frames of `type`, and returns all of that type. */
  async function waitForFrames<Type extends FrameType>(type: Type, count: number) {
    await vi.waitUntil(() => getFrames(type).length >= count, WAIT_OPTIONS);
    return getFrames(type);
  }

  function waitForFrame<Type extends FrameType>(type: Type) {
    return vi.waitUntil(() => getFrames(type)[0], WAIT_OPTIONS);
  }

  /** Resolves to the message:ack or message:error that answers the message. */
  function sendMessage(conversationId: string, body: string, overrides = {}) {
    const sentFrame = {
      type: 'message:send',
      conversationId,
      clientId: randomUUID(),
      body,
      ...overrides,
    };
    const startIndex = frames.length;
    const isReply = (frame: ServerFrameJson) =>
      'clientId' in frame && frame.clientId === sentFrame.clientId;
    sendFrame(sentFrame);
    return vi.waitUntil(() => frames.slice(startIndex).find(isReply), WAIT_OPTIONS);
  }

  /** Resolves once the server has handled every frame sent so far, since it does so in order. */
  async function waitForPong() {
    const pongCount = getFrames('pong').length;
    sendFrame({ type: 'ping' });
    await waitForFrames('pong', pongCount + 1);
  }

  return {
    webSocket,
    frames,
    closeCode,
    getFrames,
    sendFrame,
    sendMessage,
    waitForFrame,
    waitForFrames,
    waitForPong,
  };
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;
