/**
 * Makes queries such as `findByText` advance timers inside an act() scope. Microtasks stay real,
 * because React stops scheduling work if a faked one is never run.
 */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}
