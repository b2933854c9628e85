// A phone whose timezone data predates a name cannot compute dates in it, so an arena stores an older name.

/** Current name → the former name of the same timezone. */
const FORMER_NAMES = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** A recently added timezone → an older one with the same clock. */
const OLDER_EQUIVALENTS = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Rio_Gallegos',
  'America/Punta_Arenas': 'America/Argentina/Rio_Gallegos',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Europe/Saratov': 'Europe/Samara',
};

// Intl accepts a timezone name in any case.
const ESTABLISHED_NAMES = new Map(
  Object.entries({ ...FORMER_NAMES, ...OLDER_EQUIVALENTS }).map(([name, olderName]) => [
    name.toLowerCase(),
    olderName,
  ]),
);
const CURRENT_NAMES = new Map(Object.entries(FORMER_NAMES).map(([name, formerName]) => [formerName, name]));

/** Returns the name to store for `timezone`. */
export const toEstablishedTimezone = (timezone) => ESTABLISHED_NAMES.get(timezone.toLowerCase()) ?? timezone;

/** Returns the name to display for the stored `timezone`. */
export const toCurrentTimezone = (timezone) => CURRENT_NAMES.get(timezone) ?? timezone;
