import { createBinTable } from '@decoder/echo/Frame';
import { createInitialResponse } from '@decoder/echo/InitialResponse';

function listGains(failureCount: number, offsetHz: number): number[] {
  const { real, imaginary } = createInitialResponse(failureCount, offsetHz);
  return Array.from(real, (value, bin) => Math.hypot(value, imaginary[bin]));
}

test('the first attempt starts from a flat response', () => {
  expect(new Set(listGains(0, 0))).toEqual(new Set([1]));
});

test('after three failures, the notch is at the mistuned white tone', () => {
  const gains = listGains(3, 100);

  const notchBin = gains.indexOf(Math.min(...gains));
  expect(createBinTable(audioHz => audioHz)[notchBin]).toBeCloseTo(2400, -0.5);
});
