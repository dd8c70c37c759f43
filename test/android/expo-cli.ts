import { execFileSync } from 'node:child_process';

/** Runs the package binary `command` without network access and returns its output. */
export function runExpoTool(command: string, ...commandArguments: string[]) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://api.jeda.example',
  };
  return execFileSync(`node_modules/.bin/${command}`, commandArguments, { env, encoding: 'utf8', maxBuffer: 2 ** 26 });
}
