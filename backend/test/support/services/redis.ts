import { tmpdir } from 'node:os';
import { findProgram, freePort, Program } from './program';

export async function startRedis() {
  const port = await freePort();
  const program = await new Program(
    [findProgram('redis-server'), '--port', `${port}`, '--bind', '127.0.0.1', '--save', ''],
    (output) => output.includes('Ready to accept connections'),
    { cwd: tmpdir() },
  ).start();
  return { url: `redis://127.0.0.1:${port}`, program, remove: () => program.stop() };
}
