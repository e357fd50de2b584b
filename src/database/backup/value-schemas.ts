import { z } from 'zod';

import { HORA_LORDS, PLANETS } from '../../domain/astronomy/planet';
import type { BirthDetails } from '../../domain/chart/birth-details';
import type { City } from '../../domain/location';
import {
  encodeAsUtc,
  isCivilDate,
  isClockTime,
  isSupportedDate,
  MAXIMUM_DATE,
  MINIMUM_DATE,
} from '../../domain/time/civil-date';
import { containsInstant, MS_PER_DAY, MS_PER_SECOND } from '../../domain/time/instant';
import { isTimeZone } from '../../domain/time/time-zone';
import { type AnalysisResult, EXCLUSION_REASONS } from '../../domain/timing/analysis';
import { CATEGORIES } from '../../domain/timing/category';
import { CHOGHADIYA_NAMES } from '../../domain/timing/choghadiya';
import type { HourRange } from '../../domain/timing/hour-range';
import { INAUSPICIOUS_PERIOD_NAMES } from '../../domain/timing/inauspicious-period';
import { QUALITIES } from '../../domain/timing/quality';
import { type ScoredSegment, SIGNALS } from '../../domain/timing/score';

/** Covers any UTC offset, and the dates that an analysis searches after MAXIMUM_DATE. */
const INSTANT_MARGIN_MS = 40 * MS_PER_DAY;
const SECONDS_PER_DAY = MS_PER_DAY / MS_PER_SECOND;
/** The years 2023 to 2103 in seconds. As milliseconds, these are four weeks of early 1970. */
const EPOCH_SECONDS_RANGE = { start: 1_700_000_000, end: 4_200_000_000 };

export const instantSchema = z
  .int()
  .min(encodeAsUtc(MINIMUM_DATE) - INSTANT_MARGIN_MS)
  .max(encodeAsUtc(MAXIMUM_DATE) + INSTANT_MARGIN_MS);

/** A reading of the device clock. Rejects a value that was converted to seconds. */
export const timestampSchema = instantSchema.refine(
  (instant) => !containsInstant(EPOCH_SECONDS_RANGE, instant),
);

export const timeZoneSchema = z.string().refine(isTimeZone);
export const planetSchema = z.enum(PLANETS);
export const horaLordSchema = z.enum(HORA_LORDS);
export const categorySchema = z.enum(CATEGORIES);

const civilDateSchema = z.string().refine(isCivilDate);
const clockTimeSchema = z.string().refine(isClockTime);
const qualitySchema = z.enum(QUALITIES);

export const hourRangeSchema = z.object({
  start: clockTimeSchema,
  end: clockTimeSchema,
}) satisfies z.ZodType<HourRange>;

export const citySchema = z.object({
  name: z.string(),
  region: z.string().nullable(),
  country: z.string().nullable(),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  timeZone: timeZoneSchema,
}) satisfies z.ZodType<City>;

export const birthDetailsSchema = z.object({
  date: civilDateSchema.refine(isSupportedDate),
  time: clockTimeSchema.nullable(),
  city: citySchema,
  utcOffsetSeconds: z.number().gt(-SECONDS_PER_DAY).lt(SECONDS_PER_DAY).nullable(),
}) satisfies z.ZodType<BirthDetails>;

const scoreFactorSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['base', 'choghadiya', 'dayLord']), points: z.int() }),
  z.object({ kind: z.literal('category'), category: categorySchema, points: z.int() }),
  z.object({ kind: z.literal('dashaLord'), dashaLord: planetSchema, points: z.int() }),
]);

export const scoredSegmentSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  date: civilDateSchema,
  horaIndex: z.int().min(0).max(23),
  horaLord: horaLordSchema,
  dayLord: horaLordSchema,
  choghadiya: z.enum(CHOGHADIYA_NAMES),
  inauspiciousPeriod: z.enum(INAUSPICIOUS_PERIOD_NAMES).nullable(),
  score: z.int().min(0).max(100),
  signal: z.enum(SIGNALS),
  factors: z.array(scoreFactorSchema),
}) satisfies z.ZodType<ScoredSegment>;

const timingWindowSchema = scoredSegmentSchema.extend({
  moonFactors: z.object({
    tarabala: z.object({ tara: z.int().min(1).max(9), quality: qualitySchema }).nullable(),
    chandrabala: z.object({ house: z.int().min(1).max(12), quality: qualitySchema }).nullable(),
  }),
});

export const analysisResultSchema = z.object({
  windows: z.array(timingWindowSchema),
  laterWindows: z.array(timingWindowSchema),
  exclusions: z.array(z.enum(EXCLUSION_REASONS)),
}) satisfies z.ZodType<AnalysisResult>;
