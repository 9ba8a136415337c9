'worklet';

export type Fft = (real: Float32Array, imaginary: Float32Array) => void;

function listBitReversedIndexes(size: number): number[] {
  const indexes = [0];
  for (let index = 1; index < size; index++) {
    indexes.push((indexes[index >> 1] >> 1) + (index & 1) * (size / 2));
  }
  return indexes;
}

/** Writes the two-point transforms of `input`, in bit-reversed order, to `output`. */
function applyFirstRadix2Pass(
  input: Float32Array,
  output: Float32Array,
  reversedIndexes: number[],
): void {
  const size = reversedIndexes.length;
  const half = size / 2;
  for (let index = 0; index < size; index += 2) {
    const inputIndex = reversedIndexes[index];
    const even = input[inputIndex];
    const odd = input[inputIndex + half];
    output[index] = even + odd;
    output[index + 1] = even - odd;
  }
}

function applyBitReversal(
  input: Float32Array,
  output: Float32Array,
  reversedIndexes: number[],
): void {
  const size = reversedIndexes.length;
  for (let index = 0; index < size; index++) {
    output[index] = input[reversedIndexes[index]];
  }
}

/**
 * Merges each four adjacent transforms of `length` points into one. Radix 4
 * halves the array accesses, which dominate the cost under Hermes.
 */
function applyRadix4Pass(
  real: Float32Array,
  imaginary: Float32Array,
  length: number,
  cosines: number[],
  sines: number[],
): void {
  const size = cosines.length;
  const span = 4 * length;
  for (let offset = 0; offset < length; offset++) {
    const twiddleIndex = (offset * size) / span;
    const cosineB = cosines[2 * twiddleIndex];
    const sineB = sines[2 * twiddleIndex];
    const cosineC = cosines[twiddleIndex];
    const sineC = sines[twiddleIndex];
    const cosineD = cosines[3 * twiddleIndex];
    const sineD = sines[3 * twiddleIndex];
    for (let indexA = offset; indexA < size; indexA += span) {
      const indexB = indexA + length;
      const indexC = indexB + length;
      const indexD = indexC + length;
      const realA = real[indexA];
      const imaginaryA = imaginary[indexA];
      let inputReal = real[indexB];
      let inputImaginary = imaginary[indexB];
      const realB = inputReal * cosineB - inputImaginary * sineB;
      const imaginaryB = inputReal * sineB + inputImaginary * cosineB;
      inputReal = real[indexC];
      inputImaginary = imaginary[indexC];
      const realC = inputReal * cosineC - inputImaginary * sineC;
      const imaginaryC = inputReal * sineC + inputImaginary * cosineC;
      inputReal = real[indexD];
      inputImaginary = imaginary[indexD];
      const realD = inputReal * cosineD - inputImaginary * sineD;
      const imaginaryD = inputReal * sineD + inputImaginary * cosineD;

      let even = realA + realB;
      let odd = realC + realD;
      real[indexA] = even + odd;
      real[indexC] = even - odd;
      even = realA - realB;
      odd = imaginaryC - imaginaryD;
      real[indexB] = even + odd;
      real[indexD] = even - odd;
      even = imaginaryA + imaginaryB;
      odd = imaginaryC + imaginaryD;
      imaginary[indexA] = even + odd;
      imaginary[indexC] = even - odd;
      even = imaginaryA - imaginaryB;
      odd = realD - realC;
      imaginary[indexB] = even + odd;
      imaginary[indexD] = even - odd;
    }
  }
}

/**
 * Creates an in-place, unscaled forward FFT of `size` points, a power of two.
 * Swapping the two arguments gives the unscaled inverse.
 */
export function createFft(size: number): Fft {
  const angles = Array.from(
    { length: size },
    (_angle, index) => (-2 * Math.PI * index) / size,
  );
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const reversedIndexes = listBitReversedIndexes(size);
  const scratch = new Float32Array(size);
  const isPowerOfFour = Math.round(Math.log2(size)) % 2 === 0;
  const applyFirstPass = isPowerOfFour
    ? applyBitReversal
    : applyFirstRadix2Pass;

  return (real, imaginary) => {
    scratch.set(real);
    applyFirstPass(scratch, real, reversedIndexes);
    scratch.set(imaginary);
    applyFirstPass(scratch, imaginary, reversedIndexes);
    for (let length = isPowerOfFour ? 1 : 2; length < size; length *= 4) {
      applyRadix4Pass(real, imaginary, length, cosines, sines);
    }
  };
}
