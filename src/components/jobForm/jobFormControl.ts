import type { Control } from 'react-hook-form';

import type { JobFormValues, ValidJobFormValues } from '../../lib/utils/jobFormSchema';

/** Each part of the form subscribes to its own fields, so a keystroke renders only that part. */
export interface JobFormControlProps {
  control: Control<JobFormValues, unknown, ValidJobFormValues>;
}
