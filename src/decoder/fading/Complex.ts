'worklet';

/** For per-frame arithmetic only: every operation allocates. */
export interface Complex {
  real: number;
  imaginary: number;
}

export function addComplex(first: Complex, second: Complex): Complex {
  return {
    real: first.real + second.real,
    imaginary: first.imaginary + second.imaginary,
  };
}

export function multiplyComplex(first: Complex, second: Complex): Complex {
  return {
    real: first.real * second.real - first.imaginary * second.imaginary,
    imaginary: first.real * second.imaginary + first.imaginary * second.real,
  };
}

export function scaleComplex(
  { real, imaginary }: Complex,
  factor: number,
): Complex {
  return { real: factor * real, imaginary: factor * imaginary };
}

export function conjugateComplex({ real, imaginary }: Complex): Complex {
  return { real, imaginary: -imaginary };
}

export function computePower({ real, imaginary }: Complex): number {
  return real * real + imaginary * imaginary;
}
