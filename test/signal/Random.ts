import alea from 'alea';

export interface Random {
  nextUniform(min?: number, max?: number): number;
  /** Zero mean, unit variance. */
  nextGaussian(): number;
}

export function createRandom(seed: number): Random {
  const next = alea(seed);
  return {
    nextUniform: (min = 0, max = 1) => min + (max - min) * next(),
    nextGaussian: () =>
      Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
  };
}
