import fc from 'fast-check';

import { BLOCK_SAMPLE_COUNT, createBasebandBlock } from '@decoder/Baseband';
import { createSpectrumAnalyzer } from '@spectrum/SpectrumAnalyzer';
import {
  FRAME_RATE_HZ,
  TRACE_MIN_HZ,
  TRACE_STEP_HZ,
} from '@spectrum/TraceFormat';

import {
  analyzeSegments,
  measureMaxError,
  selectFramesFrom,
} from '../../test/signal/AnalyzeAudio';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  createDeadAir,
  createPictureSegment,
  createStartTone,
  createSteadyTone,
} from '../../test/signal/Segments';

describe('frames', () => {
  test('arrive ten times a second', () => {
    expect(analyzeSegments([createDeadAir(3.09)])).toHaveLength(
      3 * FRAME_RATE_HZ,
    );
  });

  test('leave the baseband block unmodified', () => {
    const analyzer = createSpectrumAnalyzer();
    const block = createBasebandBlock(BLOCK_SAMPLE_COUNT);
    block.real.fill(0.5);
    const expected = {
      real: block.real.slice(),
      imaginary: block.imaginary.slice(),
    };

    analyzer.processBlock(block);
    analyzer.processBlock(block);

    expect(block).toEqual(expected);
  });

  test('hold the same results at -60 and -3 dBFS', () => {
    const chart = createPictureSegment(drawLineChart(8, 2));
    const listResults = (levelDbfs: number) =>
      analyzeSegments([chart], { levelDbfs, snrDb: 20, offsetHz: 80 }).map(
        ({ signal, peakHz, offsetHz, snrDb }) => [
          signal,
          ...[peakHz, offsetHz, snrDb].map(value => value?.toFixed(0)),
        ],
      );

    expect(listResults(-60)).toEqual(listResults(-3));
  });
});

describe('traceDb', () => {
  test.each([300, 1500, 2600])('shows the level of a tone at %i Hz', toneHz => {
    const [frame] = selectFramesFrom(
      analyzeSegments([createSteadyTone(toneHz, 2)], { levelDbfs: -20 }),
      1,
    );

    expect(frame.traceDb[(toneHz - TRACE_MIN_HZ) / TRACE_STEP_HZ]).toBeCloseTo(
      -20,
      0,
    );
  });

  test('is finite for digital silence', () => {
    const [frame] = analyzeSegments([createDeadAir(1)]);

    expect(frame.traceDb.every(Number.isFinite)).toBe(true);
  });
});

describe('peakHz', () => {
  test('is within 2 Hz of any tone at 10 dB SNR', () => {
    fc.assert(
      fc.property(fc.integer({ min: 300, max: 2600 }), toneHz => {
        const frames = analyzeSegments([createSteadyTone(toneHz, 1.5)], {
          snrDb: 10,
        });

        expect(
          measureMaxError(selectFramesFrom(frames, 0.6), 'peakHz', toneHz),
        ).toBeLessThan(2);
      }),
      { numRuns: 15 },
    );
  });

  test('does not alternate between the equal sidebands of the start tone', () => {
    const frames = selectFramesFrom(
      analyzeSegments([createStartTone()], { snrDb: 10 }),
      1,
    );

    expect(
      measureMaxError(frames, 'peakHz', frames[0].peakHz ?? 0),
    ).toBeLessThan(2);
  });

  test('stays at white during a chart', () => {
    const frames = analyzeSegments(
      [createPictureSegment(drawLineChart(16, 2))],
      { snrDb: 20 },
    );

    expect(
      measureMaxError(selectFramesFrom(frames, 3), 'peakHz', 2300),
    ).toBeLessThan(5);
  });
});
