import { getAdvice } from '@services/tuning/Advice';
import {
  formatFrequency,
  getDialFrequency,
  listedFrequencySchema,
} from '@services/tuning/DialFrequency';
import { TraceScale } from '@services/tuning/TraceScale';
import { TuningService } from '@services/tuning/TuningService';
import { Emitter } from '@utils/Emitter';

function createTrace(floorDb, peakDb) {
  return new Float32Array(231).fill(floorDb).fill(peakDb, 200, 201);
}

describe('advice', () => {
  test.each([
    [80, 'Turn the dial up 80 Hz'],
    [-300, 'Turn the dial down 300 Hz'],
    [-20, 'On frequency'],
    [null, 'Can’t tell the tuning yet'],
  ])('a picture offset by %s Hz gives "%s"', (offsetHz, headline) => {
    expect(getAdvice('picture', offsetHz, true).headline).toBe(headline);
  });

  test('an offset near a rounding boundary does not flicker', () => {
    const frames = new Emitter();
    const tuning = new TuningService(frames);

    const shownOffsets = [84, 86, 83, 87, 95].map(offsetHz => {
      frames.emit({ offsetHz, traceDb: createTrace(-60, -20) });
      return tuning.state.offsetHz;
    });

    expect(shownOffsets).toEqual([80, 80, 80, 80, 100]);
  });
});

describe('dial helper', () => {
  test.each([
    ['7880', 7880],
    ['7880,0', 7880],
    [' 7880 kHz ', 7880],
    ['7.88 MHz', 7880],
    ['7,88', 7880],
    ['7,880', 7880],
    ['7 880.0', 7880],
    ['7880000 Hz', 7880],
    ['13,882.5', 13882.5],
    ['13.882,5 KHZ', 13882.5],
    ['13.8825', 13882.5],
    ['', null],
  ])('reads "%s" as %s kHz', (text, frequencyKhz) => {
    expect(listedFrequencySchema.parse(text)).toBe(frequencyKhz);
  });

  test.each([
    ['Boston', /like 7880/],
    ['78.8.0', /like 7880/],
    ['-7880', /like 7880/],
    ['78', /below/],
    ['7880 MHz', /above/],
  ])('refuses "%s" and names the cause', (text, message) => {
    expect(
      listedFrequencySchema.safeParse(text).error.issues[0].message,
    ).toMatch(message);
  });

  test('the USB dial is 1.9 kHz below the listed frequency', () => {
    expect(formatFrequency(getDialFrequency(7880))).toBe('7878.1 kHz');
  });
});

describe('trace scale', () => {
  test('holds still while the level varies by a few dB', () => {
    const scale = new TraceScale();

    const ranges = [0, -3, 2, -4, 1].map(changeDb => {
      const { floorDb, spanDb } = scale.scaleTrace(
        createTrace(-60 + changeDb, -20 + changeDb),
      );
      return `${floorDb} ${spanDb}`;
    });

    expect(new Set(ranges).size).toBe(1);
  });

  test('makes room for a louder peak at once', () => {
    const scale = new TraceScale();
    scale.scaleTrace(createTrace(-80, -75));

    expect(
      Math.max(...scale.scaleTrace(createTrace(-80, -10)).heights),
    ).toBeLessThan(1);
  });

  test('follows a lasting drop in level', () => {
    const scale = new TraceScale();
    scale.scaleTrace(createTrace(-50, -10));

    const traces = Array.from({ length: 60 }, () =>
      scale.scaleTrace(createTrace(-90, -50)),
    );

    expect(Math.max(...traces.at(-1).heights)).toBeGreaterThan(0.8);
  });
});
