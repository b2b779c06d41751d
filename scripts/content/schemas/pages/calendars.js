import { array } from 'yup';

import { CALENDAR_SYSTEMS } from '../../../../src/constants/settings.js';
import {
  ANGLO_SAXON_MONTHS,
  COLIGNY_MONTHS,
  ICELANDIC_MONTHS,
} from '../../../../src/constants/traditionalMonths.js';
import { defineRecord, provenanceField, requiredText, textList } from '../fields.js';

function defineSystem(monthNames) {
  const monthSchema = defineRecord({
    name: requiredText.oneOf(monthNames),
    meaning: requiredText,
    emblem: requiredText,
    description: requiredText,
  });
  return defineRecord({
    title: requiredText,
    provenance: provenanceField,
    method: textList.required(),
    source: requiredText,
    months: array(monthSchema).required().length(monthNames.length),
  });
}

export const schema = defineRecord({
  norse: defineSystem(ICELANDIC_MONTHS.map(({ name }) => name)),
  anglosaxon: defineSystem(ANGLO_SAXON_MONTHS),
  celtic: defineSystem(COLIGNY_MONTHS),
});

export function compilePage(data, { resolver, location }) {
  const page = { systems: {}, monthsByName: {} };
  for (const calendarSystem of CALENDAR_SYSTEMS) {
    const { months, ...system } = data[calendarSystem];
    page.systems[calendarSystem] = system;
    for (const { name, ...month } of months) {
      resolver.registerEmblem(month.emblem, location);
      page.monthsByName[name] = { ...month, calendarSystem };
    }
  }
  return page;
}
