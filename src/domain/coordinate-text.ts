interface Axis {
  maximumDegrees: number;
  /** The sign of each upper-case hemisphere name. */
  hemisphereSigns: Record<string, number>;
}

const LATITUDE_AXIS: Axis = {
  maximumDegrees: 90,
  hemisphereSigns: { N: 1, NORTH: 1, S: -1, SOUTH: -1 },
};
const LONGITUDE_AXIS: Axis = {
  maximumDegrees: 180,
  hemisphereSigns: { E: 1, EAST: 1, W: -1, WEST: -1 },
};

const HEMISPHERE_PATTERN = /[A-Z]+/;
const SIGN_PATTERN = /^[-+−–—]/;
const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;

/** Degrees, then optional minutes and seconds, separated by their unit marks, colons or spaces. */
const MAGNITUDE_PATTERN = new RegExp(
  `^${NUMBER}(?:[°: ]+(?:${NUMBER}(?:[': ]+(?:${NUMBER}[" ]*)?)?)?)?$`,
);

/** Returns the degrees in text such as "18.52", "18,52° N" or "33 54 S", or null if invalid. */
export function parseLatitude(text: string): number | null {
  return parseCoordinate(text, LATITUDE_AXIS);
}

/** Returns the degrees in text such as "-0.13", "73°51′E" or "73E51", or null if invalid. */
export function parseLongitude(text: string): number | null {
  return parseCoordinate(text, LONGITUDE_AXIS);
}

function parseCoordinate(text: string, axis: Axis): number | null {
  const normalizedText = normalizeSymbols(text);
  const hemisphere = HEMISPHERE_PATTERN.exec(normalizedText)?.[0];
  const signedText = normalizedText.replace(HEMISPHERE_PATTERN, ' ').trim();
  const sign = resolveSign(SIGN_PATTERN.exec(signedText)?.[0], hemisphere, axis);
  const magnitude = parseMagnitude(signedText.replace(SIGN_PATTERN, '').trim());

  if (sign === null || magnitude === null || magnitude > axis.maximumDegrees) {
    return null;
  }
  return magnitude === 0 ? 0 : sign * magnitude;
}

/** Replaces the decimal comma, and the variants of the unit marks that keyboards produce. */
function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replaceAll(',', '.')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"');
}

/** Returns 1 or -1, or null if hemisphere is not on axis or contradicts signSymbol. */
function resolveSign(
  signSymbol: string | undefined,
  hemisphere: string | undefined,
  axis: Axis,
): number | null {
  const symbolSign = signSymbol === undefined || signSymbol === '+' ? 1 : -1;
  if (hemisphere === undefined) {
    return symbolSign;
  }
  const hemisphereSign = axis.hemisphereSigns[hemisphere] ?? null;
  return signSymbol === undefined || symbolSign === hemisphereSign ? hemisphereSign : null;
}

function parseMagnitude(text: string): number | null {
  const match = MAGNITUDE_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const components = match.slice(1).filter(Boolean);
  const [degrees = 0, minutes = 0, seconds = 0] = components.map(Number);
  const hasInnerFraction = components.slice(0, -1).some((component) => component.includes('.'));
  if (hasInnerFraction || minutes >= 60 || seconds >= 60) {
    return null;
  }
  return degrees + minutes / 60 + seconds / 3600;
}
