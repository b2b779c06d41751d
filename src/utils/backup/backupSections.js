import {
  BOOLEAN_TYPE,
  defineEnumType,
  INSTANT_TYPE,
  defineIntegerType,
  defineListType,
  defineLocalDateType,
  defineNullableType,
  NUMBER_TYPE,
  defineObjectType,
  defineTextType,
  TIME_TYPE,
} from './fieldTypes.js';
import { MAX_LAYER_COUNT, MIN_LAYER_COUNT } from '../../constants/bindRune.js';
import { MAX_EVENT_NOTE_LENGTH, MAX_EVENT_TITLE_LENGTH } from '../../constants/calendar.js';
import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';
import {
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_NOTE,
} from '../../constants/journal.js';
import { QUIZ_QUESTION_COUNT, QUIZ_TOPIC_LABELS } from '../../constants/quiz.js';
import { MAX_REMINDER_OFFSET_DAYS } from '../../constants/reminders.js';
import { TARGET_ROUTES } from '../../constants/routes.js';
import { XP_RULES } from '../../constants/xp.js';
import { isWithinCalendar } from '../calendar/gregorianDates.js';
import { buildNoteSearchText } from '../journal/noteSearchText.js';
import { countCodePoints } from '../text/countCodePoints.js';

// Far above any one award, and low enough that a sum of awards stays an exact integer.
const MAX_AWARD_POINTS = 10_000;

const REQUIRED_TEXT = defineTextType({ minLength: 1 });
const RUNE_ID = defineEnumType(ELDER_FUTHARK.map((rune) => rune.id));
const TARGET_FIELDS = {
  targetType: defineEnumType(Object.keys(TARGET_ROUTES)),
  targetId: REQUIRED_TEXT,
  label: REQUIRED_TEXT,
};
const REMINDER_FIELDS = {
  isReminderOn: BOOLEAN_TYPE,
  reminderOffsetDays: defineIntegerType(0, MAX_REMINDER_OFFSET_DAYS),
};
const TIMESTAMP_FIELDS = { createdAt: INSTANT_TYPE, updatedAt: INSTANT_TYPE };

const areDistinct = (values) => new Set(values).size === values.length;

/**
 * The sections of a backup. A field's column is its name in snake_case. keyFields identify a record;
 * one with updatedAt replaces an older record of that key. getDerivedFields adds columns on import.
 */
export const BACKUP_SECTIONS = {
  notes: {
    table: 'note',
    keyFields: ['id'],
    fields: {
      id: REQUIRED_TEXT,
      title: defineTextType({ maxLength: MAX_NOTE_TITLE_LENGTH }),
      tags: defineListType(
        defineTextType({ minLength: 1, maxLength: MAX_TAG_LENGTH }),
        (tags) => tags.length <= MAX_TAGS_PER_NOTE && areDistinct(tags),
      ),
      origin: defineNullableType(defineObjectType(TARGET_FIELDS)),
      ...TIMESTAMP_FIELDS,
      body: defineTextType({ maxLength: MAX_NOTE_BODY_LENGTH }),
    },
    getDerivedFields: (note) => ({ searchText: buildNoteSearchText(note) }),
  },
  events: {
    table: 'user_event',
    keyFields: ['id'],
    fields: {
      id: REQUIRED_TEXT,
      title: defineTextType({
        minLength: 1,
        maxLength: MAX_EVENT_TITLE_LENGTH,
        getLength: countCodePoints,
      }),
      description: defineTextType({ maxLength: MAX_EVENT_NOTE_LENGTH, getLength: countCodePoints }),
      startDate: defineLocalDateType(isWithinCalendar),
      time: defineNullableType(TIME_TYPE),
      repeatsYearly: BOOLEAN_TYPE,
      ...REMINDER_FIELDS,
      ...TIMESTAMP_FIELDS,
    },
  },
  bindRunes: {
    table: 'bind_rune',
    keyFields: ['id'],
    fields: {
      id: REQUIRED_TEXT,
      name: REQUIRED_TEXT,
      layers: defineListType(
        defineObjectType({ runeId: RUNE_ID, isMirrored: BOOLEAN_TYPE, offset: NUMBER_TYPE }),
        (layers) =>
          layers.length >= MIN_LAYER_COUNT &&
          layers.length <= MAX_LAYER_COUNT &&
          areDistinct(layers.map((layer) => layer.runeId)),
      ),
      ...TIMESTAMP_FIELDS,
    },
  },
  favourites: {
    table: 'favourite',
    keyFields: ['targetType', 'targetId'],
    fields: { ...TARGET_FIELDS, createdAt: INSTANT_TYPE },
  },
  compassSpins: {
    table: 'compass_spin',
    keyFields: ['id'],
    fields: {
      id: REQUIRED_TEXT,
      runes: defineListType(
        defineObjectType({ runeId: RUNE_ID, isReversed: BOOLEAN_TYPE }),
        (runes) => [1, 3].includes(runes.length) && areDistinct(runes.map((rune) => rune.runeId)),
      ),
      createdAt: INSTANT_TYPE,
    },
  },
  quizAttempts: {
    table: 'quiz_attempt',
    keyFields: ['id'],
    fields: {
      id: REQUIRED_TEXT,
      topic: defineEnumType(Object.keys(QUIZ_TOPIC_LABELS)),
      questionIds: defineListType(REQUIRED_TEXT),
      correctCount: defineIntegerType(0, QUIZ_QUESTION_COUNT),
      createdAt: INSTANT_TYPE,
    },
  },
  xpEvents: {
    table: 'xp_event',
    keyFields: ['reason', 'refKey'],
    fields: {
      reason: defineEnumType(Object.keys(XP_RULES)),
      refKey: REQUIRED_TEXT,
      points: defineIntegerType(0, MAX_AWARD_POINTS),
      localDate: defineLocalDateType(),
      createdAt: INSTANT_TYPE,
    },
  },
  readingPositions: {
    table: 'reading_position',
    keyFields: ['workId'],
    fields: { workId: REQUIRED_TEXT, passageId: REQUIRED_TEXT, updatedAt: INSTANT_TYPE },
  },
  observancePreferences: {
    table: 'observance_preference',
    keyFields: ['observanceId'],
    fields: {
      observanceId: REQUIRED_TEXT,
      isMuted: BOOLEAN_TYPE,
      ...REMINDER_FIELDS,
      updatedAt: INSTANT_TYPE,
    },
  },
};

/** The record's key as it is stored. */
export function getRecordKey({ keyFields, fields }, record) {
  return keyFields.map((name) => fields[name].encode(record[name])).join('\0');
}
