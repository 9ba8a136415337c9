'worklet';

import type { EndReason, ReceiveMode } from '@appTypes/FaxImage';
import type { DecoderEvent, DecoderState } from '@appTypes/Pipeline';
import type { SignalKind, SpectrumFrame } from '@appTypes/Spectrum';
import {
  LINE_WIDTH_PIXELS,
  START_TONE_HZ,
  STOP_TONE_HZ,
} from '@utils/FaxFormat';
import { clamp } from '@utils/Numbers';
import { measureToneStrength } from '@utils/ToneStrength';

import {
  BLOCK_SAMPLE_COUNT,
  type BasebandBlock,
  createBasebandBlock,
} from './Baseband';
import { createDemodulator } from './Demodulator';
import { designPolyphaseBank } from './FilterDesign';

const HISTORY_MASK = 65535;
const TONE_BLOCK_COUNT = 42;
const PULSE_PIXELS = 90;

function findPulse(pixels: Uint8Array) {
  const mean = pixels.reduce((sum, pixel) => sum + pixel, 0) / pixels.length;
  let best = { center: 0, contrast: 0 };
  let sum = 0;
  for (let index = 0; index < pixels.length + PULSE_PIXELS; index++) {
    sum += pixels[index % pixels.length] - mean;
    sum -= index >= PULSE_PIXELS ? pixels[index - PULSE_PIXELS] - mean : 0;
    if (Math.abs(sum / PULSE_PIXELS) > Math.abs(best.contrast)) {
      best = {
        center: (index + 1 - PULSE_PIXELS / 2) % pixels.length,
        contrast: sum / PULSE_PIXELS,
      };
    }
  }
  return best;
}

export function createDecoder(
  mode: ReceiveMode,
  clockErrorPpm: number,
  emit: (event: DecoderEvent) => void,
) {
  const demodulator = createDemodulator();
  const history = new Float32Array(HISTORY_MASK + 1);
  const bank = designPolyphaseBank({ cutoff: 0.5, tapCount: 8, beta: 3 }, 64);
  const step = 1 + clockErrorPpm / 1e6;
  let state: DecoderState = 'idle';
  let signal: SignalKind = 'nothing';
  let snrDb: number | null = null;
  let offsetHz = 0;
  let sampleCount = 0;
  let lineStart = demodulator.delaySampleCount + 1;
  let lineCount = 0;
  let toneBlockCount = 0;
  let pulses: { center: number; contrast: number }[] = [];
  let phasingContrast = 0;

  function setState(nextState: DecoderState) {
    state = nextState;
    toneBlockCount = 0;
    lineCount = 0;
    pulses = [];
    emit({ type: 'state', state });
    if (state === 'receiving') {
      emit({ type: 'chartStarted', needsAlignment: false });
    }
  }

  function readLine() {
    const pixels = new Uint8Array(LINE_WIDTH_PIXELS);
    for (let column = 0; column < LINE_WIDTH_PIXELS; column++) {
      const position = lineStart + column * step;
      const whole = Math.floor(position);
      const taps = bank[Math.round((position - whole) * 64)];
      let sum = 0;
      for (let tap = 0; tap < 8; tap++) {
        sum += taps[tap] * history[(whole - 3 + tap) & HISTORY_MASK];
      }
      pixels[column] = Math.round(255 * clamp(sum, 0, 1));
    }
    lineStart += LINE_WIDTH_PIXELS * step;
    return pixels;
  }

  function processLine(pixels: Uint8Array) {
    if (state === 'phasing' && pulses.push(findPulse(pixels)) === 20) {
      const median = pulses.slice(5).sort((a, b) => a.center - b.center)[7];
      lineStart += median.center;
      phasingContrast = median.contrast;
      setState('receiving');
    } else if (state === 'receiving') {
      if (phasingContrast !== 0) {
        const { center, contrast } = findPulse(pixels);
        const isAtEdge = Math.min(center, LINE_WIDTH_PIXELS - center) < 30;
        if (isAtEdge && contrast / phasingContrast > 0.5) {
          return;
        }
        phasingContrast = 0;
      }
      lineCount++;
      emit({ type: 'line', pixels });
    }
  }

  function processBlock(block: BasebandBlock) {
    const brightness = demodulator.processBlock(block, {
      state,
      signal,
      snrDb,
      offsetHz,
    });
    history.set(brightness, sampleCount & HISTORY_MASK);
    sampleCount += BLOCK_SAMPLE_COUNT;
    if (lineStart + LINE_WIDTH_PIXELS * step + 4 < sampleCount) {
      processLine(readLine());
    }
    if (mode === 'manual' || state === 'phasing') {
      return;
    }
    const toneHz = state === 'listening' ? START_TONE_HZ : STOP_TONE_HZ;
    const isTone = measureToneStrength(brightness, toneHz) > 0.3;
    toneBlockCount = Math.max(0, toneBlockCount + (isTone ? 1 : -1));
    if (toneBlockCount >= TONE_BLOCK_COUNT && state === 'listening') {
      setState('phasing');
    } else if (toneBlockCount >= TONE_BLOCK_COUNT) {
      lineCount = Math.max(0, lineCount - 6);
      emit({ type: 'chartEnded', endReason: 'stopTone', lineCount });
      setState('listening');
    }
  }

  setState(mode === 'manual' ? 'receiving' : 'listening');
  return {
    processBlock,
    processFrame(frame: SpectrumFrame) {
      ({ signal, snrDb } = frame);
      offsetHz = frame.offsetHz ?? offsetHz;
    },
    join() {
      if (state === 'listening') {
        setState('receiving');
      }
    },
    stop(partialBlock: BasebandBlock, endReason: EndReason) {
      const end = sampleCount + demodulator.delaySampleCount + 512;
      const block = createBasebandBlock(BLOCK_SAMPLE_COUNT);
      block.real.set(partialBlock.real);
      block.imaginary.set(partialBlock.imaginary);
      processBlock(block);
      while (sampleCount < end) {
        processBlock(createBasebandBlock(BLOCK_SAMPLE_COUNT));
      }
      if (state === 'receiving') {
        emit({ type: 'chartEnded', endReason, lineCount });
      }
      setState('idle');
    },
  };
}
