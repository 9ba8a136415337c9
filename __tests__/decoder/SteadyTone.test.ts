import { createBasebandBlock } from '@decoder/Baseband';
import { denoiseSteadyTone } from '@decoder/echo/SteadyTone';

const NOISE_RADIANS = 0.25;
/** One black pixel turns the phase back by this much relative to white. */
const PIXEL_RADIANS = (4 * Math.PI) / 9;

/** Denoises samples with the given phases, for a strongest tone at 0 Hz. */
function denoisePhases(phases: number[]): number[] {
  const reference = {
    real: Float32Array.from(phases, Math.cos),
    imaginary: Float32Array.from(phases, Math.sin),
  };
  const spectrum = createBasebandBlock(phases.length);
  spectrum.real[0] = 1;
  denoiseSteadyTone(reference, spectrum, NOISE_RADIANS ** 2);
  return Array.from(reference.real, (real, index) =>
    Math.atan2(reference.imaginary[index], real),
  );
}

describe('denoiseSteadyTone', () => {
  it('removes phase noise from blank paper', () => {
    const phases = Array.from(
      { length: 16 },
      (_phase, index) => 1 + NOISE_RADIANS * (-1) ** index,
    );

    expect(denoisePhases(phases)).toEqual(phases.map(() => expect.closeTo(1)));
  });

  it('keeps the phase step of a line one pixel wide', () => {
    const phases = Array.from({ length: 16 }, (_phase, index) =>
      index < 8 ? PIXEL_RADIANS : 0,
    );

    expect(denoisePhases(phases)).toEqual(
      phases.map(phase => expect.closeTo(phase)),
    );
  });
});
