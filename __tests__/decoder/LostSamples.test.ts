import { decodeAudio } from '../../test/signal/DecodeAudio';
import { dropSamples } from '../../test/signal/Disturbances';
import { measurePictureError } from '../../test/signal/PictureError';
import { drawLineChart } from '../../test/signal/Pictures';
import { createPictureSegment } from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

const sampleRateHz = 8000;

test('the lines after a dropped 100 ms buffer match an unbroken reception', () => {
  const samples = synthesizeAudio([createPictureSegment(drawLineChart(80))], {
    sampleRateHz,
  });
  const damaged = dropSamples(
    samples,
    20.25 * sampleRateHz,
    0.1 * sampleRateHz,
  );
  const [actual, expected] = [damaged, samples].map(audio =>
    decodeAudio(audio, {
      inputRateHz: sampleRateHz,
      mode: 'manual',
    }).charts[0].lines.slice(52, 78),
  );
  expect(measurePictureError(actual, expected)).toBeLessThan(0.01);
});
