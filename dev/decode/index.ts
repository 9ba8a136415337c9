import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { AlignmentSegment, ReceiveMode } from '@appTypes/FaxImage';
import type { PipelineEvent } from '@appTypes/Pipeline';
import { createPipeline } from '@decoder/Pipeline';
import { LineBuffer } from '@picture/LineBuffer';
import { encodePng } from '@picture/Png';
import { DEFAULT_RENDER_OPTIONS, renderChart } from '@picture/Render';
import { DEFAULT_SETTINGS } from '@services/SettingsService';
import { MIN_LINE_COUNT } from '@utils/FaxFormat';
import { runInSlices } from '@utils/TimeSlicing';

import { parseWav, type Recording } from './WavFile';

const USAGE = 'Usage: decode FILE.wav (--out DIR [--manual] | --tuning)';
const BUFFER_SAMPLE_COUNT = 4800;

function* runPipeline(
  { samples, sampleRateHz }: Recording,
  mode: ReceiveMode,
): Generator<PipelineEvent> {
  const { sampleRate, toneSensitivity, clockErrorPpm } = DEFAULT_SETTINGS;
  const runCommand = createPipeline();
  yield* runCommand({
    type: 'open',
    inputRateHz: sampleRateHz,
    sampleRateHz: sampleRate,
  });
  yield* runCommand({ type: 'setSensitivity', toneSensitivity });
  yield* runCommand({ type: 'start', mode, clockErrorPpm });
  for (let start = 0; start < samples.length; start += BUFFER_SAMPLE_COUNT) {
    yield* runCommand({
      type: 'audio',
      samples: samples.slice(start, start + BUFFER_SAMPLE_COUNT),
    });
  }
  yield* runCommand({ type: 'stop', endReason: 'interrupted' });
}

function printJsonLine(fields: object): void {
  console.log(
    JSON.stringify(fields, (_key, value) =>
      typeof value === 'number' ? Number(value.toFixed(2)) : value,
    ),
  );
}

function printTuning(events: Iterable<PipelineEvent>): void {
  for (const event of events) {
    if (event.type === 'spectrum') {
      const { seconds, peakHz, offsetHz, snrDb, signal } = event.frame;
      printJsonLine({ seconds, peakHz, offsetHz, snrDb, signal });
    }
  }
}

async function writeCharts(
  events: Iterable<PipelineEvent>,
  outputDirectory: string,
  minLineCount: number,
): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  let chartCount = 0;
  let lines = new LineBuffer();
  let alignment: AlignmentSegment[] = [];
  let needsAlignment = false;

  for (const event of events) {
    if (event.type === 'chartStarted') {
      lines = new LineBuffer();
      alignment = [];
      needsAlignment = event.needsAlignment;
    } else if (event.type === 'line') {
      lines.appendLine(event.pixels);
    } else if (event.type === 'alignment') {
      alignment = event.alignment;
    } else if (event.type === 'chartEnded' && event.lineCount >= minLineCount) {
      const { lineCount, endReason } = event;
      const image = await runInSlices(
        renderChart(lines, lineCount, { ...DEFAULT_RENDER_OPTIONS, alignment }),
      );
      const file = path.join(outputDirectory, `${++chartCount}.png`);
      writeFileSync(file, Buffer.concat(await runInSlices(encodePng(image))));
      printJsonLine({ file, lineCount, endReason, needsAlignment });
    }
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      manual: { type: 'boolean' },
      tuning: { type: 'boolean' },
    },
  });
  const hasOneOutput = Boolean(values.out) !== Boolean(values.tuning);
  if (positionals.length !== 1 || !hasOneOutput) {
    throw new Error(USAGE);
  }
  const recording = parseWav(readFileSync(positionals[0]));
  const events = runPipeline(recording, values.manual ? 'manual' : 'auto');
  if (values.out) {
    await writeCharts(events, values.out, values.manual ? 1 : MIN_LINE_COUNT);
  } else {
    printTuning(events);
  }
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
