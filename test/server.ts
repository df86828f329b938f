import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/stepwell';
const HEALTH_POLL_INTERVAL_MS = 100;

export interface TestServer {
  apiUrl: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Starts the stopped server again, with the same address and database. */
  restart(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function isHealthy(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the dev server with `environment`, and resolves with its stop function once `apiUrl` answers. */
async function spawnServer(apiUrl: string, environment: Record<string, string>): Promise<TestServer['stop']> {
  const serverProcess = spawn('poetry', ['-P', 'server', 'run', 'python', '-m', 'dev.server.run'], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(serverProcess, 'exit');
  let errorOutput = '';
  serverProcess.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));

  while (!(await isHealthy(apiUrl))) {
    if (serverProcess.exitCode !== null) throw new Error(`The server did not start:\n${errorOutput}`);
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  return async (signal) => {
    serverProcess.kill(signal);
    await exit;
  };
}

/** Starts the dev server on a free port. Its database is DATABASE_URL with `databaseSuffix` appended to the name. */
export async function startServer(databaseSuffix: string): Promise<TestServer> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname += `_${databaseSuffix}`;
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const environment = { SERVER_PORT: String(port), DATABASE_URL: databaseUrl.href };

  let stopProcess = await spawnServer(apiUrl, environment);
  return {
    apiUrl,
    stop: (signal) => stopProcess(signal),
    async restart() {
      stopProcess = await spawnServer(apiUrl, environment);
    },
  };
}
