// An observance's rule is "<type>:<argument>"; docs/calendars.md lists the types.
import { findWeekdayOnOrAfter, getLastDateOfMonth } from './gregorianDates.js';
import { getIcelandicMonthStart } from './icelandicMonths.js';
import { addDays, formatLocalDate, getLocalDate, getWeekdayIndex } from './localDate.js';
import { findNextAstroDate, findSeason, listLunarYearNewMoons } from './lunarMonths.js';
import { SEASON_KINDS, WEEKDAY_NAMES } from '../../constants/calendar.js';
import { ICELANDIC_MONTHS } from '../../constants/traditionalMonths.js';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

const capitalizeWord = (word) => word[0].toUpperCase() + word.slice(1);

function getAstroStart({ time, isApproximate }) {
  return { startDate: getLocalDate(time), isApproximate };
}

function parseMisseriArgument(argument) {
  const [, monthId, offsetDays] = argument.match(/^([a-z]+)([+-]\d+)$/);
  return {
    month: ICELANDIC_MONTHS.find(({ id }) => id === monthId),
    offsetDays: Number(offsetDays),
  };
}

function defineSeasonRule(seasonName) {
  return {
    getStart: ([month], year, { astroDates }) =>
      getAstroStart(findSeason(astroDates, SEASON_KINDS[month], year)),
    describe: ([month]) =>
      `The day of the ${capitalizeWord(month)} ${seasonName}, in your time zone`,
  };
}

const RULE_TYPES = {
  fixed: {
    getStart: ([monthAndDay], year) => ({ startDate: `${year}-${monthAndDay}` }),
    describe: ([monthAndDay]) => `${formatLocalDate(`2000-${monthAndDay}`, 'D MMMM')} every year`,
  },
  working_day: {
    getStart([monthAndDay], year) {
      const date = `${year}-${monthAndDay}`;
      const isWeekend = ['Saturday', 'Sunday'].includes(WEEKDAY_NAMES[getWeekdayIndex(date)]);
      return {
        startDate: isWeekend ? findWeekdayOnOrAfter(date, WEEKDAY_NAMES.indexOf('Monday')) : date,
      };
    },
    describe: ([monthAndDay]) =>
      `${formatLocalDate(`2000-${monthAndDay}`, 'D MMMM')}, or the next Monday if that is a weekend`,
  },
  solstice: defineSeasonRule('solstice'),
  equinox: defineSeasonRule('equinox'),
  misseri: {
    getStart([argument], year) {
      const { month, offsetDays } = parseMisseriArgument(argument);
      return { startDate: addDays(getIcelandicMonthStart(month, year), offsetDays) };
    },
    describe([argument]) {
      const { month, offsetDays } = parseMisseriArgument(argument);
      const position =
        { 0: 'The first day of', '-1': 'The day before' }[offsetDays] ??
        `${Math.abs(offsetDays)} days ${offsetDays < 0 ? 'before' : 'after'} the start of`;
      return `${position} ${month.name}, in the Old Icelandic calendar`;
    },
  },
  lunation_full_moon: {
    getStart([argument], year, { astroDates, hemisphere }) {
      const position = Number(argument);
      const newMoons = listLunarYearNewMoons(astroDates, year, hemisphere);
      const newMoon = newMoons[position > 0 ? position - 1 : newMoons.length + position];
      return getAstroStart(findNextAstroDate(astroDates, 'fullMoon', newMoon.time));
    },
    describe([argument], hemisphere) {
      const position = Number(argument);
      const solstice = `${hemisphere === 'south' ? 'June' : 'December'} solstice`;
      return `The full moon that follows the ${ORDINALS[Math.abs(position) - 1]} new moon ${position > 0 ? 'after' : 'before'} the ${solstice}`;
    },
  },
  last_weekday: {
    getStart([month, weekday], year) {
      const lastWeekStart = addDays(getLastDateOfMonth(`${year}-${month}`), -6);
      return {
        startDate: findWeekdayOnOrAfter(
          lastWeekStart,
          WEEKDAY_NAMES.indexOf(capitalizeWord(weekday)),
        ),
      };
    },
    describe: ([month, weekday]) =>
      `The last ${capitalizeWord(weekday)} of ${formatLocalDate(`2000-${month}-01`, 'MMMM')}`,
  },
};

function parseRule({ rule, southernRule }, hemisphere) {
  const [type, ...ruleArguments] = ((hemisphere === 'south' && southernRule) || rule).split(':');
  return { ruleType: RULE_TYPES[type], ruleArguments };
}

/**
 * Returns { startDate, isApproximate } in the cycle that begins in year. An Icelandic or lunar cycle
 * runs on into the next year. context is { astroDates, hemisphere }.
 */
export function getObservanceStart(observance, year, context) {
  const { ruleType, ruleArguments } = parseRule(observance, context.hemisphere);
  return ruleType.getStart(ruleArguments, year, context);
}

export function describeDateRule(observance, hemisphere) {
  const { ruleType, ruleArguments } = parseRule(observance, hemisphere);
  return ruleType.describe(ruleArguments, hemisphere);
}
