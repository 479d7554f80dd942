import type { Feature } from '../features/feature';
import { route } from '../routes/route';
import type { JobRunner } from '../services/jobs/job-runner';
import { listSentPushes } from '../services/notifications/pending';

export function devPushes(jobs: JobRunner): Feature {
  return {
    routes: [
      route('GET /dev/pushes', async ({ context, query }) => {
        await jobs.drain();
        return { items: await listSentPushes(context, query.userId), nextCursor: null };
      }),
    ],
  };
}
