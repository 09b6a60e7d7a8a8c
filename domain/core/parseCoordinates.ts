/** Parses coordinates as they are copied from maps, messages and GPS units. */
import type {Coordinates} from './geo';
import {accept, refuse, type Result} from './result';
import {normalizeLine} from './text';

const MAX_INPUT_LENGTH = 2000;

const URL_PREFIX = /https?:\/\/|geo:|www\.|goo\.gl\/|google\.[a-z.]+\//i;
const URL_NUMBER = String.raw`(-?\d{1,3}\.\d+)`;
const URL_PAIR = String.raw`${URL_NUMBER}(?:,|%2C)(?:\+|%20| )*${URL_NUMBER}`;

/** A marked point precedes the center of the map view, which a URL may also contain. */
const URL_PATTERNS = [
  `.*!3d${URL_NUMBER}!4d${URL_NUMBER}`,
  `[?&]mlat=${URL_NUMBER}&mlon=${URL_NUMBER}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${URL_PAIR}`,
  `/(?:place|search)/${URL_PAIR}`,
  `(?:geo:|[?&]ll=|/@)${URL_PAIR}`,
  String.raw`#map=\d+/${URL_NUMBER}/${URL_NUMBER}`,
].map(source => new RegExp(source, 'i'));

const LATITUDE_LABEL = /\bLAT(?:ITUDE?)?\b\.?/;
const LONGITUDE_LABEL = /\b(?:LONGITUDE?|LONG?|LNG)\b\.?/;

/** O (oeste) and L (leste) are west and east in Spanish and Portuguese. */
const HEMISPHERE = '[NSEWOL]';
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const MARKED_ANGLE = `[-+]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
/** Hemisphere letters delimit the two angles, so the unit marks are optional. */
const LETTERED_ANGLE = `${NUMBER}(?:[ °']+${NUMBER}){0,2}[ °'"]*`;

const PAIR_PATTERNS = [
  `^(${MARKED_ANGLE})[ ,;/]+(${MARKED_ANGLE})$`,
  `^(${LETTERED_ANGLE}${HEMISPHERE})[ ,;/]*(${LETTERED_ANGLE}${HEMISPHERE})$`,
  `^(${HEMISPHERE} ?${LETTERED_ANGLE})[ ,;/]*(${HEMISPHERE} ?${LETTERED_ANGLE})$`,
].map(source => new RegExp(source));

function matchPair(patterns: RegExp[], text: string): [string, string] | null {
  for (const pattern of patterns) {
    const [, first, second] = pattern.exec(text) ?? [];
    if (first && second) {
      return [first, second];
    }
  }
  return null;
}

/** Unifies signs, unit marks and decimal commas, and removes labels and brackets. */
function normalizeText(upperCaseText: string): string {
  const text = upperCaseText
    .replace(LATITUDE_LABEL, ' ')
    .replace(LONGITUDE_LABEL, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s:=()[\]]+/g, ' ')
    .replace(/^[ ,;/]+|[ ,;.]+$/g, '');
  // Without a decimal point, a comma between digits is a decimal comma.
  return text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** Signed decimal degrees, or NaN if the minutes or seconds reach 60. */
function parseAngle(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (
    text.match(/[\d.]+/g) ?? []
  ).map(Number);
  if (minutes >= 60 || seconds >= 60) {
    return NaN;
  }
  const sign = /[-SWO]/.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function toCoordinates(
  latitude: string,
  longitude: string,
): Result<Coordinates> {
  const lat = parseAngle(latitude);
  const lng = parseAngle(longitude);
  const hasWrongAxis = /[EWOL]/.test(latitude) || /[NS]/.test(longitude);
  if (hasWrongAxis || Number.isNaN(lat) || Number.isNaN(lng)) {
    return refuse('invalid_coordinates');
  }
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    return refuse('coordinates_out_of_range');
  }
  return accept({lat, lng});
}

/** The latitude comes first unless labels or hemisphere letters say otherwise. */
export function parseCoordinates(text: string): Result<Coordinates> {
  if (text.length > MAX_INPUT_LENGTH) {
    return refuse('too_long', {params: {max: MAX_INPUT_LENGTH}});
  }
  if (text.trim() === '') {
    return refuse('required');
  }
  if (URL_PREFIX.test(text)) {
    const urlPair = matchPair(URL_PATTERNS, text);
    return urlPair
      ? toCoordinates(...urlPair)
      : refuse('link_without_coordinates');
  }

  const upperCaseText = normalizeLine(text).toUpperCase();
  const pair = matchPair(PAIR_PATTERNS, normalizeText(upperCaseText));
  if (!pair) {
    return refuse('invalid_coordinates');
  }
  const [first, second] = pair;
  const longitudeIndex = upperCaseText.search(LONGITUDE_LABEL);
  const isLongitudeFirst =
    /[EWOL]/.test(first) ||
    (longitudeIndex >= 0 &&
      longitudeIndex < upperCaseText.search(LATITUDE_LABEL));
  return isLongitudeFirst
    ? toCoordinates(second, first)
    : toCoordinates(first, second);
}
