import { createLog } from '../../server/log.js';
import { liveEnvironment } from '../context.js';
import { stopSignal } from '../lifetime.js';
import { webBuild } from '../webBuild.js';

async function serve({ web }) {
  const environment = liveEnvironment();
  const { host, port, notices } = environment;
  const log = createLog(environment.logLevel);
  for (const notice of notices) log.warn(notice);

  const settings = { ...environment.settings, webDir: web ? await webBuild() : null };
  const { startLive } = await import('../../server/index.js');
  const live = await startLive({ ...environment, settings }, log);
  const stopped = stopSignal();
  log.info({ host, port }, `running at ${settings.publicUrl}`);
  await stopped;
  await live.close();
  log.info('stopped');
}

export function register(program) {
  program
    .command('serve')
    .description('run the real service on PostgreSQL')
    .option('--no-web', 'serve the API alone')
    .addHelpText(
      'after',
      '\nSettings come from the environment and ./.env. DATABASE_URL is needed; .env.example lists them all.',
    )
    .action(serve);
}
