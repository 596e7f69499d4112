import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';

const apiPort = process.env.PORT ?? '3000';

function startServer(): ChildProcess {
  return spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
}

/** Expo gets the terminal's input, for its keyboard shortcuts. */
function startExpo(): ChildProcess {
  return spawn(
    process.execPath,
    ['node_modules/expo/bin/cli', 'start', 'dev', '--dev-client', ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    },
  );
}

if (!existsSync('server/node_modules')) {
  console.error('The server has no packages: run "npm ci --prefix server" first.');
  process.exit(1);
}

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill();
}

function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
// Expo starts once the server is seeded, so that the first screen finds songs.
superviseChild(startServer()).once('message', () => superviseChild(startExpo()));
