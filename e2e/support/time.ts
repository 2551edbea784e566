/** Every test starts at this instant, on the server and in the browser: Thursday 09:00 in Chicago. */
export const START_TIME = '2026-05-14T14:00:00Z';
export const TODAY = '2026-05-14';
export const TOMORROW = '2026-05-15';
