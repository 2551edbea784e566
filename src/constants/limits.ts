/** Field limits that forms check before sending. Text limits count code points. */
export const LIMITS = {
  title: { min: 5, max: 80 },
  description: { max: 1000 },
  durationHours: { min: 1, max: 12 },
  payCents: { min: 1, max: 10_000_000 },
  workersNeeded: { min: 1, max: 10 },
  address: { max: 200 },
  arrivalNotes: { max: 300 },
  note: { max: 200 },
  message: { max: 1000 },
  ratingComment: { max: 500 },
  displayName: { max: 60 },
  bio: { max: 500 },
  yearsExperience: { min: 0, max: 70 },
  phone: { max: 40 },
  placeQuery: { max: 200 },
  reportDetails: { max: 1000 },
} as const;

export const MAX_DAYS_AHEAD = 90;
