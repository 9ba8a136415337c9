import { createFft } from '@utils/Fft';

import { createRandom } from '../../test/signal/Random';

function createNoise(size: number, seed: number): Float32Array {
  return new Float32Array(size).map(createRandom(seed).nextGaussian);
}

function computeDftBin(
  real: Float32Array,
  imaginary: Float32Array,
  bin: number,
) {
  const sum = { real: 0, imaginary: 0 };
  for (let index = 0; index < real.length; index++) {
    const angle = (-2 * Math.PI * bin * index) / real.length;
    sum.real +=
      real[index] * Math.cos(angle) - imaginary[index] * Math.sin(angle);
    sum.imaginary +=
      real[index] * Math.sin(angle) + imaginary[index] * Math.cos(angle);
  }
  return sum;
}

test.each([1, 2, 4, 8, 32, 64, 512])(
  'matches the DFT definition at size %i',
  size => {
    const real = createNoise(size, 1);
    const imaginary = createNoise(size, 2);
    const expectedBins = Array.from(real, (_sample, bin) =>
      computeDftBin(real, imaginary, bin),
    );

    createFft(size)(real, imaginary);

    expectedBins.forEach((expected, bin) => {
      expect(real[bin]).toBeCloseTo(expected.real, 3);
      expect(imaginary[bin]).toBeCloseTo(expected.imaginary, 3);
    });
  },
);

test('computes the unscaled inverse when the arguments are swapped', () => {
  const size = 128;
  const real = createNoise(size, 1);
  const imaginary = createNoise(size, 2);
  const expectedReal = real.slice();
  const fft = createFft(size);

  fft(real, imaginary);
  fft(imaginary, real);

  expectedReal.forEach((expected, index) =>
    expect(real[index] / size).toBeCloseTo(expected, 4),
  );
});
