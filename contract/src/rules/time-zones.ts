/**
 * Hermes knows only the zones that the phone lists. iOS leaves out Asia/Kolkata, and an old Android
 * lacks every newer name. Each of these keeps the same time as the zone that it stands in for.
 */
export const OLDER_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Ushuaia',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Ushuaia',
  'Asia/Atyrau': 'Asia/Aqtobe',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const formats = new Map<string, Intl.DateTimeFormat>();

// Numeric fields alone: Hermes lacks the offset names that time zone libraries read.
function createFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch (error) {
    const older = OLDER_ZONES[timeZone];
    if (!older) throw error;
    return createFormat(older);
  }
}

/** Writes an instant as the zone's month, day, year, hour and minute. */
export function formatFor(timeZone: string): Intl.DateTimeFormat {
  const format = formats.get(timeZone) ?? createFormat(timeZone);
  formats.set(timeZone, format);
  return format;
}
