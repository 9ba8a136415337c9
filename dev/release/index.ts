import {
  buildBundle,
  checkBundleSources,
  checkWorkletBytecode,
  compileBundle,
} from './Bundle';
import { PLATFORMS } from './Commands';
import { checkAutolinking, checkCodegen } from './NativeLibraries';

/** Each step returns a summary, or throws. */
const STEPS = [
  checkAutolinking,
  checkCodegen,
  buildBundle,
  checkBundleSources,
  checkWorkletBytecode,
  compileBundle,
];

for (const platform of PLATFORMS) {
  for (const runStep of STEPS) {
    console.log(`${platform}: ${runStep(platform)}`);
  }
}
