import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const ADDRESS_PREFIX = 'Server: ';

export type RunningServer = { address: string; stop: () => Promise<void> };

/** Starts the real server on a free local port, with a temporary database. */
export async function startServer(): Promise<RunningServer> {
  const server = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev', '--port', '0', '--temporary'],
    { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(server, 'exit');
  for await (const line of createInterface({ input: server.stdout })) {
    if (line.startsWith(ADDRESS_PREFIX)) {
      server.stdout.resume();
      return {
        address: line.slice(ADDRESS_PREFIX.length),
        stop: async () => {
          server.kill();
          await exit;
        },
      };
    }
  }
  throw new Error('the server exited before it printed its address');
}
