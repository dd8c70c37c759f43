export type CoordinateAxis = 'latitude' | 'longitude';

export type ParsedCoordinate = { degrees: number } | { error: 'empty' | 'format' | 'range' };

const MAXIMUM_DEGREES = { latitude: 90, longitude: 180 };
const MAXIMUM_INPUT_LENGTH = 40;

/** English and Indonesian (lintang utara and selatan, bujur timur and barat) hemisphere letters. */
const HEMISPHERE_SIGNS: Record<CoordinateAxis, Record<string, number>> = {
  latitude: { N: 1, LU: 1, S: -1, LS: -1 },
  longitude: { E: 1, BT: 1, W: -1, BB: -1 },
};

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. */
const COORDINATE_PATTERN = new RegExp(
  String.raw`^([+-]?) *${NUMBER}(?: *[°º](?: *${NUMBER} *['′’](?: *${NUMBER} *["″”])?)?)? *([A-Z]*)$`,
);

/** Parses "-6.2", "-6,2", "6.2° S", "6,2 LS" or 6°12'0"S. */
export function parseCoordinate(input: string, axis: CoordinateAxis): ParsedCoordinate {
  const text = input.trim().toUpperCase().replace(/,/g, '.').replace(/[−–]/g, '-');
  if (text === '') return { error: 'empty' };
  const match = text.length <= MAXIMUM_INPUT_LENGTH ? COORDINATE_PATTERN.exec(text) : null;
  if (!match) return { error: 'format' };

  const [, sign, wholeDegrees, minutes = '0', seconds = '0', hemisphere] = match;
  const hemisphereSign = hemisphere ? HEMISPHERE_SIGNS[axis][hemisphere] : undefined;
  const isContradictory = sign === '-' && hemisphereSign === 1;
  if ((hemisphere && !hemisphereSign) || isContradictory || Number(minutes) >= 60 || Number(seconds) >= 60) {
    return { error: 'format' };
  }

  const magnitude = Number(wholeDegrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (magnitude > MAXIMUM_DEGREES[axis]) return { error: 'range' };
  return { degrees: magnitude * (hemisphereSign ?? (sign === '-' ? -1 : 1)) };
}

function isCoordinate(input: string, axis: CoordinateAxis): boolean {
  return 'degrees' in parseCoordinate(input, axis);
}

/** Splits a pair pasted from a map, such as "(-6.17, 106.83)". Null unless exactly one separator gives valid halves. */
export function splitCoordinatePair(input: string): Record<CoordinateAxis, string> | null {
  const text = input.replace(/[()]/g, '').trim();
  // "-6,17" is one number with a decimal comma.
  const isSingle = isCoordinate(text, 'latitude') || isCoordinate(text, 'longitude');
  if (isSingle || text.length > 2 * MAXIMUM_INPUT_LENGTH) return null;
  const [pair = null, otherPair] = Array.from(text.matchAll(/[\s,;]+/g), ({ 0: separator, index }) => ({
    latitude: text.slice(0, index),
    longitude: text.slice(index + separator.length),
  })).filter(({ latitude, longitude }) => isCoordinate(latitude, 'latitude') && isCoordinate(longitude, 'longitude'));
  return otherPair ? null : pair;
}
