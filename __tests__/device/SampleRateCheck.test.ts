import { createSampleRateCheck } from '@device/SampleRateCheck';

const BUFFER_LENGTH = 4800;
const BUFFER_COUNT = 600;

function acceptsAllBuffers(getArrivalMs: (bufferNumber: number) => number) {
  jest.setSystemTime(0);
  const isRateCorrect = createSampleRateCheck(48000);
  return Array.from({ length: BUFFER_COUNT }).every((_buffer, index) => {
    jest.setSystemTime(Math.round(getArrivalMs(index + 1)));
    return isRateCorrect(BUFFER_LENGTH);
  });
}

test('accepts the requested rate', () => {
  expect(acceptsAllBuffers(bufferNumber => 100 * bufferNumber)).toBe(true);
});

test.each([44100, 96000])(
  'rejects %i Hz in place of 48000 Hz',
  actualRateHz => {
    const intervalMs = (1000 * BUFFER_LENGTH) / actualRateHz;

    expect(acceptsAllBuffers(bufferNumber => intervalMs * bufferNumber)).toBe(
      false,
    );
  },
);

test('accepts buffers that a blocked thread delivers late', () => {
  // The last second of every six is delivered in one burst.
  function getArrivalMs(bufferNumber: number) {
    const dueMs = 100 * bufferNumber + 2500;
    const isBlocked = dueMs % 6000 > 5000;
    return (isBlocked ? Math.ceil(dueMs / 6000) * 6000 : dueMs) - 2500;
  }

  expect(acceptsAllBuffers(getArrivalMs)).toBe(true);
});
