// Solstices, equinoxes, and new and full moons, by the series in chapters 27 and 49 of Meeus.
// A "time" is milliseconds since 1970 in UTC. Lunation 0 is the new moon of 6 January 2000, and
// lunation 0.5 the full moon after it.
import { MS_PER_DAY } from './localDate.js';
import {
  DELTA_T,
  LUNAR_PHASE_TERMS,
  MEAN_SEASON_POLYNOMIALS,
  PLANETARY_TERMS,
  SEASON_TERMS,
} from '../../constants/astroTerms.js';

const RADIANS_PER_DEGREE = Math.PI / 180;
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
const J2000_JULIAN_DAY = 2451545;
const LUNATION_ZERO_JULIAN_DAY = 2451550.09766;
const SYNODIC_MONTH_DAYS = 29.530588861;
const LUNATIONS_PER_CENTURY = 1236.85;

const computeSine = (degrees) => Math.sin(degrees * RADIANS_PER_DEGREE);
const computeCosine = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE);

function sumTerms(terms, evaluateTerm) {
  return terms.reduce((sum, term) => sum + evaluateTerm(term), 0);
}

function interpolateDeltaT(year) {
  const { firstYear, stepYears, seconds } = DELTA_T;
  const position = (year - firstYear) / stepYears;
  const index = Math.min(Math.max(Math.floor(position), 0), seconds.length - 2);
  return seconds[index] + (seconds[index + 1] - seconds[index]) * (position - index);
}

function convertEphemerisDayToTime(julianDay) {
  const deltaTSeconds = interpolateDeltaT(2000 + (julianDay - J2000_JULIAN_DAY) / 365.25);
  return Math.round((julianDay - UNIX_EPOCH_JULIAN_DAY) * MS_PER_DAY - deltaTSeconds * 1000);
}

function computeSeasonTime(polynomial, year) {
  const millennia = (year - 2000) / 1000;
  const meanDay = polynomial.reduceRight((sum, coefficient) => sum * millennia + coefficient, 0);
  const centuries = (meanDay - J2000_JULIAN_DAY) / 36525;
  const solarAnomaly = 35999.373 * centuries - 2.47;
  const solarSpeed =
    1 + 0.0334 * computeCosine(solarAnomaly) + 0.0007 * computeCosine(2 * solarAnomaly);
  const correction = sumTerms(
    SEASON_TERMS,
    ([amplitude, phase, rate]) => amplitude * computeCosine(phase + rate * centuries),
  );
  return convertEphemerisDayToTime(meanDay + (0.00001 * correction) / solarSpeed);
}

function getMeanPhaseDay(lunation) {
  const centuries = lunation / LUNATIONS_PER_CENTURY;
  return LUNATION_ZERO_JULIAN_DAY + SYNODIC_MONTH_DAYS * lunation + 0.00015437 * centuries ** 2;
}

/** The fractional lunation at time, if the moon moved evenly. */
export function getMeanLunation(time) {
  return (
    (time / MS_PER_DAY + UNIX_EPOCH_JULIAN_DAY - LUNATION_ZERO_JULIAN_DAY) / SYNODIC_MONTH_DAYS
  );
}

/** Within 15 hours of computePhaseTime. */
export function getMeanPhaseTime(lunation) {
  return convertEphemerisDayToTime(getMeanPhaseDay(lunation));
}

/** lunation is a multiple of 0.5. */
export function computePhaseTime(lunation) {
  const centuries = lunation / LUNATIONS_PER_CENTURY;
  const eccentricity = 1 - 0.002516 * centuries;
  const solarAnomaly = 2.5534 + 29.1053567 * lunation;
  const lunarAnomaly = 201.5643 + 385.81693528 * lunation + 0.0107582 * centuries ** 2;
  const latitudeArgument = 160.7108 + 390.67050284 * lunation - 0.0016118 * centuries ** 2;
  const nodeLongitude = 124.7746 - 1.56375588 * lunation;
  const isNewMoon = Number.isInteger(lunation);

  const periodicDays = sumTerms(
    LUNAR_PHASE_TERMS,
    ([newAmplitude, fullAmplitude, solar, lunar, latitude, node]) =>
      (isNewMoon ? newAmplitude : fullAmplitude) *
      eccentricity ** Math.abs(solar) *
      computeSine(
        solar * solarAnomaly +
          lunar * lunarAnomaly +
          latitude * latitudeArgument +
          node * nodeLongitude,
      ),
  );
  const planetaryDays = sumTerms(
    PLANETARY_TERMS,
    ([amplitude, phase, rate]) => amplitude * computeSine(phase + rate * lunation),
  );
  return convertEphemerisDayToTime(getMeanPhaseDay(lunation) + periodicDays + planetaryDays);
}

export function getPhaseKind(lunation) {
  return Number.isInteger(lunation) ? 'newMoon' : 'fullMoon';
}

/** The new and full moons of a UTC year, as [{ kind, instant }], timed by getPhaseTime(lunation). */
export function listMoonDates(year, getPhaseTime) {
  const lastLunation = getMeanLunation(Date.UTC(year + 1, 0, 2));
  const moonDates = [];
  for (
    let lunation = Math.floor(getMeanLunation(Date.UTC(year, 0, 1)));
    lunation <= lastLunation;
    lunation += 0.5
  ) {
    moonDates.push({ kind: getPhaseKind(lunation), instant: new Date(getPhaseTime(lunation)) });
  }
  return moonDates.filter(({ instant }) => instant.getUTCFullYear() === year);
}

/** The seasons and moons of a UTC year, as [{ kind, instant }] in time order. */
export function computeAstroDates(year) {
  if (!Number.isInteger(year)) {
    throw new RangeError(`year must be an integer, received ${year}`);
  }
  const seasonDates = Object.entries(MEAN_SEASON_POLYNOMIALS).map(([kind, polynomial]) => ({
    kind,
    instant: new Date(computeSeasonTime(polynomial, year)),
  }));
  return [...seasonDates, ...listMoonDates(year, computePhaseTime)].sort(
    (first, second) => first.instant - second.instant,
  );
}
