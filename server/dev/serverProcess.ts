import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal`, and resolves to the exit code, which is null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs `node ...nodeArguments` in server/ with only `settings` set, and waits until it listens. */
export async function spawnServer(
  nodeArguments: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const loggedPort = line.match(/"port":(\d+),"msg":"server listening"/)?.[1];
      if (loggedPort) resolve(loggedPort);
    });
    child.once('exit', (code) =>
      reject(new Error(`server exited with code ${code} before listening`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
