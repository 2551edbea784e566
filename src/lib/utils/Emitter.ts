/** A set of listeners. `subscribe` is bound, so it can be passed to `useSyncExternalStore`. */
export class Emitter<TEvent = void> {
  private readonly listeners = new Set<(event: TEvent) => void>();

  readonly subscribe = (listener: (event: TEvent) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected emit(event: TEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
