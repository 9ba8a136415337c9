'worklet';

export type Fft = (real: Float32Array, imaginary: Float32Array) => void;

/**
 * Creates an in-place, unscaled forward FFT; `size` must be a power of two.
 * Swapping the two arguments gives the unscaled inverse.
 */
export function createFft(size: number): Fft {
  const cosines = new Float64Array(size / 2);
  const sines = new Float64Array(size / 2);
  for (let index = 0; index < size / 2; index++) {
    cosines[index] = Math.cos((2 * Math.PI * index) / size);
    sines[index] = -Math.sin((2 * Math.PI * index) / size);
  }
  const reversedIndexes = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    reversedIndexes[index] =
      (reversedIndexes[index >> 1] >> 1) + (index & 1) * (size / 2);
  }

  return (real, imaginary) => {
    for (let index = 0; index < size; index++) {
      const reversed = reversedIndexes[index];
      if (reversed > index) {
        const savedReal = real[index];
        const savedImaginary = imaginary[index];
        real[index] = real[reversed];
        imaginary[index] = imaginary[reversed];
        real[reversed] = savedReal;
        imaginary[reversed] = savedImaginary;
      }
    }
    for (let half = 1; half < size; half *= 2) {
      const span = 2 * half;
      for (let offset = 0; offset < half; offset++) {
        const cosine = cosines[(offset * size) / span];
        const sine = sines[(offset * size) / span];
        for (let even = offset; even < size; even += span) {
          const odd = even + half;
          const rotatedReal = real[odd] * cosine - imaginary[odd] * sine;
          const rotatedImaginary = real[odd] * sine + imaginary[odd] * cosine;
          real[odd] = real[even] - rotatedReal;
          imaginary[odd] = imaginary[even] - rotatedImaginary;
          real[even] += rotatedReal;
          imaginary[even] += rotatedImaginary;
        }
      }
    }
  };
}
