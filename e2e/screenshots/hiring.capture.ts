import { captureScreen, failRequests, getTranslator, stallRequests } from '../support/capture';
import { test } from '../support/fixtures';
import { createJob, hireWorker, markJobDone } from '../support/jobs';
import { TODAY } from '../support/time';
import { createEmployer, createWorker } from '../support/users';

const LIST_PATHS =
  /^\/(workers|me\/pending-ratings|jobs\/.+\/(applications|invitation-candidates))$/;
const STATES = [
  {
    state: 'loading',
    interceptRequests: stallRequests,
    role: 'progressbar',
    labelKey: 'common.loading',
  },
  { state: 'error', interceptRequests: failRequests, role: 'button', labelKey: 'common.retry' },
] as const;

for (const { state, interceptRequests, role, labelKey } of STATES) {
  test(`employer screens in the ${state} state`, async ({ server, openApp }) => {
    const t = getTranslator();
    const [employer, worker] = [await createEmployer(server), await createWorker(server)];
    const [openJob, doneJob] = [
      await createJob(employer),
      await createJob(employer, { date: TODAY }),
    ];
    await hireWorker(employer, worker, openJob.id);
    await hireWorker(employer, worker, doneJob.id);
    await markJobDone(employer, doneJob.id);
    const page = await openApp(employer, {
      preparePage: (newPage) => interceptRequests(newPage, LIST_PATHS),
    });

    async function captureState(screenName: string) {
      await page
        .getByRole(role, { name: t(labelKey) })
        .last()
        .waitFor();
      await captureScreen(page, `${screenName}-${state}`);
    }

    await page.getByRole('button', { name: t('myJobs.applicants', { count: 1 }) }).click();
    await captureState('applicants');
    await page.getByRole('button', { name: t('myJobs.actions.invite') }).click();
    await captureState('invite-workers');
    await page.getByRole('button', { name: t('common.back') }).click();
    await page.getByRole('button', { name: t('common.back') }).click();

    await page.getByRole('tab', { name: t('myJobs.statuses.done') }).click();
    await page.getByRole('button', { name: t('myJobs.actions.rate') }).click();
    await captureState('rate');
    await page.getByRole('button', { name: t('common.close') }).click();

    await page.getByRole('tab', { name: t('tabs.Workers') }).click();
    await captureState('workers');
  });
}
