import {parseIsoDate} from '@domain/calendar';

/** In the past, because the server rejects entries that are ahead of its own clock. */
const TODAY_DATE = '2025-01-13';

/** The day on which phones start, unless a test passes `now`. It is a Monday in the season. */
export const TODAY = parseIsoDate(TODAY_DATE);
export const NOW = `${TODAY_DATE}T12:00`;
