import { addStaticCrashes, mixSignals } from '../../test/signal/Disturbances';
import { blurPicture, drawIsobars } from '../../test/signal/Legibility';
import { measurePictureError } from '../../test/signal/PictureError';
import { receivePicture } from '../../test/signal/PictureReception';
import {
  drawLineChart,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import { createRandom } from '../../test/signal/Random';
import { applyReceiverFilter } from '../../test/signal/Receiver';
import { RECEPTION_RATE_HZ as sampleRateHz } from '../../test/signal/Reception';

const chart = blurPicture(drawLineChart(20));

function addCrashes(samples: Float32Array): Float32Array {
  return addStaticCrashes(samples, { sampleRateHz, crashesPerSecond: 6 });
}

describe('static blanker', () => {
  it.each([
    ['line chart', chart],
    ['satellite picture', drawSatellitePicture(20)],
  ])('restores a %s from six crashes a second', (_description, picture) => {
    const { lines } = receivePicture(picture, {
      snrDb: 30,
      disturbAudio: addCrashes,
    });

    expect(measurePictureError(lines.slice(1), picture.slice(1))).toBeLessThan(
      0.08,
    );
  });

  it('reports static', () => {
    expect(
      receivePicture(chart, { snrDb: 30, disturbAudio: addCrashes })
        .impairments,
    ).toContain('static');
  });

  it('does not blank steady noise', () => {
    expect(receivePicture(chart, { snrDb: 0 }).impairments).not.toContain(
      'static',
    );
  });

  it('does not blank thin isobars that are far stronger than the faded paper', () => {
    // A delay of 12 samples is 2.5 cycles of the white tone.
    const echoes = [{ delaySeconds: 12 / sampleRateHz, gain: 0.8 }];

    expect(
      receivePicture(drawIsobars(20, 2), { snrDb: 30, echoes }).impairments,
    ).not.toContain('static');
  });
});

describe('rumble filter', () => {
  it('restores a noisy chart from rumble that is stronger than the fax', () => {
    const { lines } = receivePicture(chart, {
      snrDb: 6,
      disturbAudio(samples) {
        const noise = samples.map(createRandom(2).nextGaussian);
        return mixSignals(
          samples,
          applyReceiverFilter(noise, { sampleRateHz, minHz: 100, maxHz: 450 }),
        );
      },
    });

    expect(measurePictureError(lines.slice(2), chart.slice(2))).toBeLessThan(
      0.06,
    );
  });
});
