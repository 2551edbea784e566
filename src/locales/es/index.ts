import { alerts } from './alerts';
import { applicants } from './applicants';
import { applications } from './applications';
import { auth } from './auth';
import { categories } from './categories';
import { common } from './common';
import { errors } from './errors';
import { format } from './format';
import { invitations } from './invitations';
import { jobDetail } from './jobDetail';
import { jobForm } from './jobForm';
import { jobs } from './jobs';
import { map } from './map';
import { messages } from './messages';
import { myJobs } from './myJobs';
import { notifications } from './notifications';
import { places } from './places';
import { profile } from './profile';
import { ratings } from './ratings';
import { safety } from './safety';
import { settings } from './settings';
import { tabs } from './tabs';
import { templates } from './templates';
import { workRecord } from './workRecord';
import { workers } from './workers';

export const es = {
  alerts,
  applicants,
  applications,
  auth,
  categories,
  common,
  errors,
  format,
  invitations,
  jobDetail,
  jobForm,
  jobs,
  map,
  messages,
  myJobs,
  notifications,
  places,
  profile,
  ratings,
  safety,
  settings,
  tabs,
  templates,
  workRecord,
  workers,
};
