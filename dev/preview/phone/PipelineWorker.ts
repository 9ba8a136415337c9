import { createPipeline } from '@decoder/Pipeline';

const runPipeline = createPipeline();

addEventListener('message', ({ data }) => postMessage(runPipeline(data)));
