import { build, preview } from 'vite';
import { createViteConfig } from '../../dev/preview/viteConfig';
import { startTestServer } from '../../test/support/testServer';

/** Every test starts at 10:00 in Madrid on this date. */
export const TODAY = '2027-03-10';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

export async function buildPreview() {
  await build(createViteConfig());
}

/** Starts the real server on an empty database, and serves the built preview against it. */
export async function startDeployment() {
  const apiServer = await startTestServer({ now: `${TODAY}T09:00:00Z` });
  const previewServer = await preview({ ...createViteConfig(apiServer.url), preview: { port: 0 } });
  return {
    ...apiServer,
    phoneUrl: `${previewServer.resolvedUrls?.local[0]}phone.html`,
    async stop() {
      await previewServer.close();
      await apiServer.stop();
    },
  };
}
