import { spawnSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output; the standard error goes to the terminal. */
export function runCommand(executable: string, args: string[]): string {
  const { error, status, stdout } = spawnSync(executable, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    const command = [executable, ...args].join(' ');
    throw error ?? new Error(`"${command}" exited with status ${status}`);
  }
  return stdout;
}
