import { loadConfig } from './config.ts';
import { createLogger } from './logger.ts';
import { createGorushSender } from './push/gorush-sender.ts';
import { createServer } from './server.ts';
import { runUntilSignal } from './process.ts';
import { systemClock } from './time.ts';

await runUntilSignal(async (resources) => {
  const config = loadConfig(process.env);
  const logger = createLogger();
  const pushSender =
    config.PUSH_GATEWAY_URL && config.IOS_BUNDLE_ID
      ? createGorushSender(config.PUSH_GATEWAY_URL, config.IOS_BUNDLE_ID)
      : undefined;
  if (!pushSender) logger.warn('Push is disabled because PUSH_GATEWAY_URL is not set');

  const server = await createServer({ config, logger, pushSender, clock: systemClock });
  resources.defer(server.close);
  await server.jobs.startWorkers();
  await server.app.listen({ host: config.HOST, port: config.PORT });
});
