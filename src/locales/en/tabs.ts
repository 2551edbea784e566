export const tabs = {
  Jobs: 'Jobs',
  Map: 'Map',
  MyApplications: 'My work',
  MyJobs: 'My jobs',
  Workers: 'Workers',
  PostJob: 'Post job',
  Messages: 'Messages',
  Profile: 'Profile',
};
