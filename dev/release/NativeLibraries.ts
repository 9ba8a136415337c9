import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';

import { dependencies } from '../../package.json';
import { runCommand, type Platform } from './Commands';

const NATIVE_LIBRARIES = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

/** Libraries written for the old architecture have no specification. */
function readCodegenName(library: string): string | undefined {
  const manifest = readFileSync(`node_modules/${library}/package.json`, 'utf8');
  return JSON.parse(manifest).codegenConfig?.name;
}

export function checkAutolinking(platform: Platform): string {
  const config = JSON.parse(
    runCommand('npx', ['react-native', 'config', '--platform', platform]),
  );
  assert.ok(config.project[platform], `No ${platform} project was found`);
  for (const library of NATIVE_LIBRARIES) {
    assert.ok(
      config.dependencies[library]?.platforms[platform],
      `${library} is not autolinked on ${platform}`,
    );
  }
  return `${NATIVE_LIBRARIES.length} libraries are autolinked`;
}

export function checkCodegen(platform: Platform): string {
  const outputDirectory = `dist/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runCommand('npx', [
    'react-native',
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const fileNames = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  }).map(path => basename(path));
  const specNames = NATIVE_LIBRARIES.map(readCodegenName).filter(Boolean);
  for (const specName of specNames) {
    assert.ok(
      fileNames.includes(`${specName}.h`),
      `Codegen did not generate ${specName}.h for ${platform}`,
    );
  }
  return `codegen generated ${specNames.length} specifications`;
}
