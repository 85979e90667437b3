import { runSystemTransaction } from '../../database/transactions.js';
import { defineJob } from '../../jobs/defineJob.js';
import { listPushDevices } from './pushTokenRepository.js';
import { findNotification } from './repository.js';

export const sendPushJob = defineJob<{ notificationId: string }>({
  name: 'sendPush',
  // Eight attempts span about half an hour. After that the inbox alone carries the notification.
  maxAttempts: 8,
  async run({ pool, pushSender }, { notificationId }) {
    if (!pushSender) return;
    const push = await runSystemTransaction(pool, async (system) => {
      const notification = await findNotification(system, notificationId);
      return notification && { ...notification, devices: await listPushDevices(system, notification.memberId) };
    });
    if (!push || push.devices.length === 0) return;
    await pushSender.send(push.devices, {
      text: push.title,
      data: { notificationId, kind: push.kind, targetId: push.targetId },
    });
  },
});

export const notificationJobs = [sendPushJob];
