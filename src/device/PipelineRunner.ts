import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { PipelineRunner } from '@appTypes/Device';
import type { Pipeline, PipelineCommand } from '@appTypes/Pipeline';
import { createPipeline } from '@decoder/Pipeline';

declare global {
  /** Exists only on the worklet runtime, where it holds state between calls. */
  var faxPipeline: Pipeline;
}

function initializePipeline() {
  'worklet';
  globalThis.faxPipeline = createPipeline();
}

function runPipeline(command: PipelineCommand) {
  'worklet';
  return globalThis.faxPipeline(command);
}

export function createPipelineRunner(): PipelineRunner {
  const runtime = createWorkletRuntime({
    name: 'pipeline',
    initializer: initializePipeline,
  });
  return {
    runCommand: command => runOnRuntimeAsync(runtime, runPipeline, command),
  };
}
