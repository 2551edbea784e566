import type { TFunction } from 'i18next';

import type { Job } from '../api/models';

export type TitledJob = Pick<Job, 'category' | 'title' | 'isTemplateTitle'>;
export type DescribedJob = Pick<Job, 'category' | 'description' | 'isTemplateDescription'>;

/** Translates a template's title, and returns an employer's own title as written. */
export function getJobTitle(t: TFunction, job: TitledJob): string {
  return job.isTemplateTitle ? t(`templates.${job.category}.title`) : job.title;
}

export function getJobDescription(t: TFunction, job: DescribedJob): string {
  return job.isTemplateDescription ? t(`templates.${job.category}.description`) : job.description;
}
