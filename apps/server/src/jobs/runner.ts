import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Services } from '../http/context';
import type { Job } from './job';

export function startJobs(services: Services, jobs: Job[]): Promise<Runner> {
  const taskList: TaskList = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload as never)]),
  );
  return run({
    pgPool: services.database.systemPool,
    taskList,
    crontab:
      jobs.flatMap(({ name, schedule }) => (schedule ? `${schedule} ${name}` : [])).join('\n') +
      '\n',
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') services.log.warn(message);
    }),
  });
}
