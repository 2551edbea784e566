export const workers = {
  title: 'Workers',
  jobCount_one: '{{count}} job',
  jobCount_other: '{{count}} jobs',
  experience_one: '{{count}} year of work',
  experience_other: '{{count}} years of work',
  area: { title: 'Where to look', place: 'Near', submit: 'Show workers' },
  empty: {
    title: 'No workers found here',
    message: 'Try a wider area. Anyone nearby can still apply to the jobs you post.',
    widen: 'Search within {{radiusKm}} km',
    clearSkills: 'Show all skills',
    changeArea: 'Change area',
  },
};
