const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Park and Miller's generator: the same numbers between 0 and 1 on every device. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
