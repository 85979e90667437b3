import { runSystemTransaction } from '../../database/transactions.js';
import { defineJob } from '../../jobs/defineJob.js';
import { listPushes } from './repository.js';

/** A job that release 1.0.0 queued has one `notificationId`. */
type PushPayload = { notificationIds: string[] } | { notificationId: string };

export const sendPushJob = defineJob<PushPayload>({
  name: 'sendPush',
  // Eight attempts span about half an hour. After that the inbox alone carries the notification.
  maxAttempts: 8,
  async run({ pool, pushSender }, payload) {
    if (!pushSender) return;
    const notificationIds = 'notificationIds' in payload ? payload.notificationIds : [payload.notificationId];
    const pushes = await runSystemTransaction(pool, (system) => listPushes(system, notificationIds));
    if (pushes.length > 0) await pushSender.send(pushes);
  },
});

export const notificationJobs = [sendPushJob];
