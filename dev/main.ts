import { createServer } from 'vite';
import { createControlApi } from './preview/controlApi';
import { createViteConfig } from './preview/viteConfig';
import { TEST_LOGINS } from './seed/testLogins';
import { startDevServer } from './server/startDevServer';

async function main(): Promise<void> {
  const apiServer = await startDevServer();
  const config = createViteConfig(apiServer.url);
  config.plugins?.push({
    name: 'control-api',
    configureServer({ middlewares }) {
      middlewares.use('/control', createControlApi(apiServer));
    },
  });
  const previewServer = await createServer(config);
  await previewServer.listen();

  console.log(`\nPreview  ${previewServer.resolvedUrls?.local[0]}\nAPI      ${apiServer.url}\n`);
  console.table(TEST_LOGINS);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
