/** The outcome of an operation whose failure is expected, such as parsing user input. */
export type Result<T, E> = { ok: true; value: T } | { ok: false; error: E };

export function createSuccess<T>(value: T): Result<T, never> {
  return { ok: true, value };
}

export function createFailure<E>(error: E): Result<never, E> {
  return { ok: false, error };
}
