import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

import { getHermescPath } from '../../hermesc';
import { runCommand, type Platform } from './Commands';

const TOOLING_PATH = /^(dev|test|e2e|__tests__|__mocks__)\//;
/** What the worklets plugin emits, with only a warning, when hermesc fails. */
const UNCOMPILED_WORKLET = /\bcode:["'`]\(function (\w+)/;

function getBundlePath(platform: Platform): string {
  return `dist/${platform}/main.jsbundle`;
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(1)} MB`;
}

export function buildBundle(platform: Platform): string {
  // As Gradle and Xcode do: Metro's cache ignores changes to babel.config.js.
  runCommand('npm', ['run', `bundle:${platform}`, '--', '--reset-cache']);
  return `the bundle is ${formatFileSize(getBundlePath(platform))}`;
}

export function checkBundleSources(platform: Platform): string {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${getBundlePath(platform)}.map`, 'utf8'),
  );
  const paths = sourceMap.sources.map(source => relative('.', source));
  // Otherwise a change of the path format would make the next assertion vacuous.
  assert.ok(paths.includes('index.ts'), 'The source map lacks index.ts');
  assert.deepEqual(
    paths.filter(path => TOOLING_PATH.test(path)),
    [],
    `The ${platform} bundle contains development or test code`,
  );
  return `none of its ${paths.length} modules is development or test code`;
}

export function checkWorkletBytecode(platform: Platform): string {
  const bundle = readFileSync(getBundlePath(platform), 'utf8');
  const workletName = UNCOMPILED_WORKLET.exec(bundle)?.[1];
  assert.ok(!workletName, `Worklet ${workletName} was not precompiled`);
  return 'every worklet is precompiled';
}

export function compileBundle(platform: Platform): string {
  const bundlePath = getBundlePath(platform);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(getHermescPath(), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return `hermesc compiled it to ${formatFileSize(bytecodePath)}`;
}
