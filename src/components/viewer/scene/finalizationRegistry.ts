/** The language lets a registry never call back, and the scene disposes of its own resources. */
class NoOpFinalizationRegistry {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
}

/** `WebGLRenderer` constructs a `FinalizationRegistry`, which Hermes does not have. */
export function installFinalizationRegistry(): void {
  globalThis.FinalizationRegistry ??= NoOpFinalizationRegistry;
}
