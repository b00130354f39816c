import { createApp } from './app';
import { closeContext } from './openContext';
import type { Context } from './platform/context';
import { startListener } from './platform/http/listener';
import { startJobRunner, type Job } from './platform/jobs';

interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in flight, then closes the context. */
  stop(): Promise<void>;
}

export async function startServer(context: Context, jobs: Job[]): Promise<RunningServer> {
  const listener = await startListener(createApp(context), context.settings);
  const jobRunner = await startJobRunner(context, jobs);
  return {
    url: listener.url,
    async stop() {
      await Promise.all([listener.close(), jobRunner.stop()]);
      await closeContext(context);
    },
  };
}
