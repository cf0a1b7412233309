import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs `expo start` with this process's arguments, and exits when Expo does. Expo inherits the terminal, which its QR
 * code and keys require. A variable that is already set takes precedence over `defaultEnvironment`.
 */
export async function runExpo(projectDirectory, defaultEnvironment) {
  const expo = spawn('expo', ['start', projectDirectory, ...process.argv.slice(2)], {
    env: { ...defaultEnvironment, ...process.env },
    stdio: 'inherit',
  });
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.on(signal, () => expo.kill(signal));
  }

  const [exitCode] = await once(expo, 'exit');
  process.exit(exitCode ?? 0);
}
