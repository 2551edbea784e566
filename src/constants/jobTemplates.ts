import type { Category } from '../lib/api/models';

interface JobTemplate {
  defaultDurationHours: number;
  defaultStartTime: string;
}

/** Each template's title and description are in the `templates` locale namespace. */
export const JOB_TEMPLATES: Record<Category, JobTemplate> = {
  landscaping: { defaultDurationHours: 4, defaultStartTime: '08:00' },
  moving: { defaultDurationHours: 4, defaultStartTime: '08:00' },
  cleaning: { defaultDurationHours: 3, defaultStartTime: '09:00' },
  construction: { defaultDurationHours: 8, defaultStartTime: '07:00' },
  painting: { defaultDurationHours: 6, defaultStartTime: '08:00' },
  hauling: { defaultDurationHours: 3, defaultStartTime: '09:00' },
  loading: { defaultDurationHours: 2, defaultStartTime: '08:00' },
  general_labor: { defaultDurationHours: 4, defaultStartTime: '08:00' },
};
