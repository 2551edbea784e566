export const categories = {
  landscaping: 'Landscaping',
  moving: 'Moving',
  cleaning: 'Cleaning',
  construction: 'Construction',
  painting: 'Painting',
  hauling: 'Hauling',
  loading: 'Loading',
  general_labor: 'General labor',
};
