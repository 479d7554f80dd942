import { buildWebApp } from './build-web';
import { run } from './run';

export async function buildAll(): Promise<void> {
  await buildWebApp();
  console.log('Building the server…');
  run('npm run build --silent --workspace backend');
}
