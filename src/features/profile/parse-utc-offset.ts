const MAXIMUM_OFFSET_SECONDS = 14 * 3600;

/** Decimal hours are not accepted: '5.30' could mean 5:30 or 5:18. */
const OFFSET_PATTERN = /^(?:utc|gmt)?([+\-−–—]?)(\d{1,2})(?::?([0-5]\d)(?::([0-5]\d))?)?$/i;

/** Parses '+5:30', '0530', 'UTC−8' or '+5:53:20' to seconds. Returns null for invalid text. */
export function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes = 0, seconds = 0] = match;
  const magnitude = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  if (magnitude > MAXIMUM_OFFSET_SECONDS) {
    return null;
  }
  return sign === '' || sign === '+' ? magnitude : -magnitude;
}
