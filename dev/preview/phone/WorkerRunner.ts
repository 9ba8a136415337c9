import type { PipelineRunner } from '@appTypes/Device';
import type { PipelineCommand, PipelineEvent } from '@appTypes/Pipeline';

/** Runs the pipeline in a web worker, the browser's analog of a worklet runtime. */
export class WorkerRunner implements PipelineRunner {
  private readonly pendingResults: PromiseWithResolvers<PipelineEvent[]>[] = [];
  private readonly worker = new Worker(
    new URL('./PipelineWorker.ts', import.meta.url),
    {
      type: 'module',
    },
  );

  constructor() {
    this.worker.onmessage = ({ data }) =>
      this.pendingResults.shift()?.resolve(data);
    this.worker.onerror = ({ message }) =>
      this.pendingResults.shift()?.reject(new Error(message));
  }

  get pendingCommandCount() {
    return this.pendingResults.length;
  }

  runCommand(command: PipelineCommand) {
    const result = Promise.withResolvers<PipelineEvent[]>();
    this.pendingResults.push(result);
    this.worker.postMessage(command);
    return result.promise;
  }
}
