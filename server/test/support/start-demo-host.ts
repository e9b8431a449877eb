import { fork } from 'node:child_process';
import { once } from 'node:events';
import { projectRoot } from './spawn-server';

/** The global set-up of Jest and Playwright. The host ends when the run does. */
export default async function startDemoHost(): Promise<void> {
  const host = fork('server/test/support/demo-host.ts', {
    cwd: projectRoot,
    execArgv: ['--import', 'tsx'],
  });
  const [port] = await Promise.race([once(host, 'message'), once(host, 'exit').then(() => [])]);
  if (!port) throw new Error('The host of the test servers did not start');
  process.env.DEMO_HOST_PORT = String(port);
  host.unref();
  host.channel.unref();
}
