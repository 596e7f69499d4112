import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node with `nodeArguments` and waits for the first log line, which gives the port. */
export async function startServerProcess(
  nodeArguments: string[],
  variables: object = {},
): Promise<ServerProcess> {
  const entries = Object.entries({ PATH: process.env.PATH, ...variables, PORT: 0 });
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('..', import.meta.url),
    env: Object.fromEntries(entries.map(([name, value]) => [name, String(value)])),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const lines = createInterface(child.stdout);
  const [firstLine] = (await Promise.race([once(lines, 'line'), exit])) as unknown[];
  if (typeof firstLine !== 'string')
    throw new Error(`The server exited with code ${child.exitCode} before listening`);
  lines.close();
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${(JSON.parse(firstLine) as { port: number }).port}`,
    pid: child.pid!,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
