import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { flushFrames, startChatDevice, type ChatDevice } from '../../../test/chatDevice';
import { InMemorySocketServer } from '../../../test/InMemorySocketServer';

const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 100 };

type Step = 'send' | 'restartApp' | 'closeConnections' | 'toggleNetwork' | { waitMs: number };

interface Scenario {
  steps: Step[];
  /** For each frame in turn, the delay of each delivered copy. An empty list drops the frame. */
  frameDelaysMs: number[][];
}

interface Outcome {
  sentBodies: string[];
  /** The messages that failed after three timeouts and were retried by the user at the end. */
  retriedBodies: string[];
  storedBodies: string[];
  sender: ChatDevice;
  recipient: ChatDevice;
}

const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  steps: fc.array(
    fc.oneof(
      fc.constant('send' as const),
      fc.constantFrom('restartApp' as const, 'closeConnections' as const, 'toggleNetwork' as const),
      fc.record({ waitMs: fc.integer({ min: 0, max: 40_000 }) }),
    ),
    { minLength: 10, maxLength: 40 },
  ),
  frameDelaysMs: fc.array(fc.array(fc.integer({ min: 0, max: 20_000 }), { maxLength: 3 }), {
    minLength: 20,
  }),
});

async function runScenario({ steps, frameDelaysMs }: Scenario): Promise<Outcome> {
  jest.clearAllTimers();
  await AsyncStorage.clear();
  const server = new InMemorySocketServer();
  let frameIndex = 0;
  server.scheduleFrame = () => frameDelaysMs[frameIndex++ % frameDelaysMs.length] ?? [];
  const recipient = startChatDevice(server, { userId: 'employer' });
  let sender = startChatDevice(server);
  const sentBodies: string[] = [];

  for (const step of steps) {
    if (step === 'send') {
      const body = String(sentBodies.length + 1);
      sentBodies.push(body);
      sender.sendMessage(body);
    } else if (step === 'restartApp') {
      sender.killApp();
      sender = startChatDevice(server);
    } else if (step === 'closeConnections') {
      server.closeConnections();
    } else if (step === 'toggleNetwork') {
      server.isReachable = !server.isReachable;
      server.closeConnections();
    } else {
      await jest.advanceTimersByTimeAsync(step.waitMs);
    }
    await flushFrames();
  }

  // TCP loses frames only with their connection, so the recovered network starts with new ones.
  server.isReachable = true;
  server.scheduleFrame = () => [0];
  server.closeConnections();
  const { outbox } = sender.client;
  const failedEntries = outbox.store.getEntries().filter((entry) => entry.status === 'failed');
  failedEntries.forEach((entry) => outbox.retryEntry(entry.message.clientId));
  await jest.advanceTimersByTimeAsync(60_000);

  const retriedBodies = failedEntries.map((entry) => entry.message.body);
  const storedBodies = server.getStoredBodies();
  return { sentBodies, retriedBodies, storedBodies, sender, recipient };
}

function assertForEveryScenario(assertOutcome: (outcome: Outcome) => void): Promise<void> {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      assertOutcome(await runScenario(scenario)),
    ),
    PROPERTY_OPTIONS,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  // Backoff jitter is the only input that the seed does not determine.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => {
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

describe('with dropped, delayed and repeated frames and app restarts', () => {
  it('stores each message exactly once', () =>
    assertForEveryScenario(({ sentBodies, storedBodies }) => {
      expect([...storedBodies].sort()).toEqual([...sentBodies].sort());
    }));

  it('stores messages in the order sent, apart from those that the user retried', () =>
    assertForEveryScenario(({ sentBodies, storedBodies, retriedBodies }) => {
      const isNotRetried = (body: string): boolean => !retriedBodies.includes(body);
      expect(storedBodies.filter(isNotRetried)).toEqual(sentBodies.filter(isNotRetried));
    }));

  it('shows the stored messages on both devices', () =>
    assertForEveryScenario(({ storedBodies, sender, recipient }) => {
      expect(sender.getBubbles()).toEqual(storedBodies.map((body) => `${body}: sent`));
      expect(recipient.getBubbles()).toEqual(storedBodies.map((body) => `${body}: received`));
    }));
});
