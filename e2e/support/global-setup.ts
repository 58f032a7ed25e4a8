import { run } from '../../scripts/lib/run.mjs';

export default function buildApp(): void {
  run(process.execPath, ['scripts/build.mjs']);
}
