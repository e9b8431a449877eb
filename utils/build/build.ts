// Builds the parts named on the command line, or all of them, unless their sources are unchanged.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadEnvFile } from '~/lib/env-file';
import { compressFiles } from './compress';
import { bundleServer } from './server-bundle';

interface Part {
  sources: string[];
  output: string;
  /** A setting that is built in. */
  setting?: string;
  make: (settingChanged: boolean) => unknown;
}

loadEnvFile();

async function exportWebApp(settingChanged: boolean): Promise<void> {
  // Metro's cache would keep the old value.
  const clear = settingChanged ? '--clear' : '';
  execSync(`npx expo export --platform web --output-dir ../dist/web ${clear}`, {
    cwd: 'app',
    stdio: ['ignore', 'ignore', 'inherit'],
    // The web app talks to the server that serves it, whatever address phone builds are given.
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await compressFiles(filesUnder('dist/web'));
}

const parts: Record<string, Part> = {
  server: {
    sources: ['server/src', 'utils/cli', 'utils/client', 'utils/build'],
    output: 'dist/bin/cli.js',
    make: bundleServer,
  },
  web: {
    sources: [
      'app/src',
      'app/assets',
      'app/public',
      'app/index.ts',
      'app/app.config.ts',
      'app/metro.config.js',
      'utils/build/compress.ts',
    ],
    output: 'dist/web/index.html',
    setting: process.env.EXPO_PUBLIC_SENTRY_DSN?.trim(),
    make: exportWebApp,
  },
};

function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of [...sources, 'contract/src', 'package.json', 'package-lock.json'].flatMap(
    filesUnder,
  )) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const wanted = process.argv.slice(2);
mkdirSync('dist', { recursive: true });

for (const [name, { sources, output, setting = '', make }] of Object.entries(parts)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const stamp = `dist/${name}.stamp`;
  const current = fingerprint(sources);
  const [builtFrom, builtWith = ''] = existsSync(stamp)
    ? readFileSync(stamp, 'utf8').split('\n')
    : [];
  if (existsSync(output) && builtFrom === current && builtWith === setting) continue;
  // On standard error, because `npm pack` prints the tarball's name on standard output.
  console.error(`Building the ${name} bundle…`);
  await make(builtWith !== setting);
  writeFileSync(stamp, `${current}\n${setting}`);
}
