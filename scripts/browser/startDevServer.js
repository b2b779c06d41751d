import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import net from 'node:net';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const server = net.createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

async function fetchIndexPage(url) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return response.text();
    }
    await setTimeout(500);
  }
  throw new Error(`${url} did not respond within STARTUP_TIMEOUT_MS ${STARTUP_TIMEOUT_MS}`);
}

// The first request compiles the bundle, which takes longer than a page load may.
async function compileBundle(url) {
  const [, bundlePath] = (await fetchIndexPage(url)).match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, url));
  if (!response.ok) {
    throw new Error(
      `${bundlePath} returned status ${response.status}: ${(await response.json()).message}`,
    );
  }
}

/** Serves the dev entry and returns { url, stopServer }. DEV_SERVER_URL names a running server to use instead. */
export async function startDevServer() {
  if (process.env.DEV_SERVER_URL) {
    await compileBundle(process.env.DEV_SERVER_URL);
    return { url: process.env.DEV_SERVER_URL, stopServer: () => {} };
  }
  const port = await findFreePort();
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const server = spawn(process.execPath, [cliPath, 'start', 'dev', '--port', String(port)], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'ignore',
  });
  process.on('exit', () => server.kill());
  const url = `http://localhost:${port}`;
  await compileBundle(url);
  return { url, stopServer: () => server.kill() };
}
