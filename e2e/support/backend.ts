import { serve } from '../../scripts/web/serve.mjs';
import { test as base } from './fixtures';
import { type Backend, startTestBackend } from './test-backend';

export { type Backend, PASSWORD } from './test-backend';

/** The usual `test`, with `/api` leading to a server that has no accounts when each test begins. */
export const test = base.extend<
  { backend: Backend },
  { takesPayments: boolean; workerBackend: Backend }
>({
  takesPayments: [false, { option: true, scope: 'worker' }],
  workerBackend: [
    async ({ takesPayments }, provide) => {
      const backend = await startTestBackend({ takesPayments });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
  async backend({ workerBackend }, provide) {
    await workerBackend.reset();
    await provide(workerBackend);
  },
  async baseURL({ backend }, provide) {
    const port = () => (backend.isReachable ? backend.port : undefined);
    const backendPort = () => (backend.isStarting ? 'starting' : port());
    const server = await serve({ port: 0, backendPort });
    await provide(server.url);
    await server.close();
  },
});
