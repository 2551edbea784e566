import { describe, expect, it } from 'vitest';
import { LOS_ANGELES_PLACE_ID, createHire, createJob } from '../support/jobs.ts';
import { createSubscriber, getNotifications } from '../support/notifications.ts';
import { clock, pushes, runDueTasks } from '../support/testServer.ts';

describe('quiet hours', () => {
  async function countAlertPushesAt(time: string | Date) {
    clock.setTime(time);
    await runDueTasks();
    return pushes.filter(({ kind }) => kind === 'job_alert').length;
  }

  async function publishJobAt(time: string) {
    clock.setTime(time);
    const subscriber = await createSubscriber();
    const posting = await createJob();
    await runDueTasks();
    return { subscriber, ...posting };
  }

  it.each([
    [0, '05:59'],
    [1, '06:00'],
    [1, '20:59'],
    [0, '21:00'],
  ])('sends %i pushes at %s in the home area', async (expectedCount, time) => {
    await publishJobAt(`2027-01-14T${time}:00-06:00`);

    expect(pushes).toHaveLength(expectedCount);
  });

  it('uses the time zone of the home area', async () => {
    const subscriber = await createSubscriber();
    await subscriber.patch('/me', { homePlaceId: LOS_ANGELES_PLACE_ID }).expect(200);

    await createJob({ placeId: LOS_ANGELES_PLACE_ID });

    expect(await countAlertPushesAt('2027-01-14T20:30:00-08:00')).toBe(1);
  });

  it('lists the alert at once', async () => {
    const { subscriber } = await publishJobAt('2027-01-14T22:30:00-06:00');

    expect(await getNotifications(subscriber)).toMatchObject([{ kind: 'job_alert' }]);
  });

  it.each([
    ['2027-01-14T22:30:00-06:00', '2027-01-15T06:00:00-06:00'],
    ['2027-01-15T01:30:00-06:00', '2027-01-15T06:00:00-06:00'],
    ['2027-03-13T22:30:00-06:00', '2027-03-14T06:00:00-05:00'],
  ])('defers the push from %s to %s', async (publishTime, pushTime) => {
    await publishJobAt(publishTime);

    expect(await countAlertPushesAt(new Date(Date.parse(pushTime) - 1))).toBe(0);
    expect(await countAlertPushesAt(pushTime)).toBe(1);
  });

  it('drops the deferred push of a job that has filled', async () => {
    const { employer, job } = await publishJobAt('2027-01-14T22:30:00-06:00');

    await createHire({ employer, job });

    expect(await countAlertPushesAt('2027-01-15T06:00:00-06:00')).toBe(0);
  });
});
