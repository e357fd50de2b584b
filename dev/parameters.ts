import { z } from 'zod';

import { isClockTime, isCivilDate, isSupportedDate } from '../src/domain/time/civil-date';
import { isTimeZone } from '../src/domain/time/time-zone';
import { ParameterError } from './parameter-error';

const MAXIMUM_ROW_COUNT = 10_000;
export const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined'] as const;

function createEnumSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value, string> {
  return z.string().pipe(z.literal(values, `must be one of ${values.join(', ')}`));
}

const instantSchema = z
  .string()
  // A query string decodes the unescaped '+' of an offset as a space.
  .transform((text) => text.replace(' ', '+'))
  .pipe(
    z.union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      'must be an ISO 8601 instant such as 2027-01-14T08:22:30Z or 2027-01-14T13:52+05:30',
    ),
  )
  .pipe(
    z.string().refine((text) => isSupportedDate(text.slice(0, 10)), 'must be from 1900 to 2100'),
  )
  .transform((text) => Date.parse(text));

const localDateTimeSchema = z
  .string()
  .transform((text) => ({ date: text.slice(0, 10), time: text.slice(11) }))
  .refine(
    ({ date, time }) => isCivilDate(date) && isSupportedDate(date) && isClockTime(time),
    'must be a local date and time from 1900 to 2100, such as 1990-05-14T06:30',
  );

const parametersSchema = z
  .object({
    now: instantSchema,
    timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone such as Asia/Kolkata'),
    location: createEnumSchema([...PERMISSION_STATUSES, 'failing', 'hanging']),
    notifications: createEnumSchema(PERMISSION_STATUSES),
    sample: createEnumSchema(['profile', 'full', 'no-city', 'unknown-time', 'polar']),
    birth: localDateTimeSchema,
    birthCity: z.string(),
    city: z.string(),
    rows: z
      .string()
      .refine(
        (text) => /^\d+$/.test(text) && Number(text) <= MAXIMUM_ROW_COUNT,
        `must be an integer in [0, ${MAXIMUM_ROW_COUNT}]`,
      )
      .transform(Number),
    fail: z
      .string()
      .transform((text) => text.split(',').map((name) => name.trim()))
      .pipe(z.array(createEnumSchema(['writes', 'open', 'share', 'schedule']))),
  })
  .partial();

export type PreviewParameters = z.infer<typeof parametersSchema>;

const PARAMETER_NAMES = Object.keys(parametersSchema.shape);
const SAMPLE_PARAMETER_NAMES = ['birth', 'birthCity', 'rows'];

/** Throws a ParameterError with one message for each invalid parameter of queryString. */
export function parseParameters(queryString: string): PreviewParameters {
  const values = Object.fromEntries(new URLSearchParams(queryString));
  const names = Object.keys(values);
  const result = parametersSchema.safeParse(values);
  const messages = [
    ...names
      .filter((name) => !PARAMETER_NAMES.includes(name))
      .map((name) => `${name} is not a parameter; expected one of ${PARAMETER_NAMES.join(', ')}`),
    ...names
      .filter((name) => SAMPLE_PARAMETER_NAMES.includes(name) && !names.includes('sample'))
      .map((name) => `${name} requires the sample parameter`),
    ...(result.error?.issues ?? []).map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${message}, received "${values[name]}"`;
    }),
  ];
  if (!result.success || messages.length > 0) {
    throw new ParameterError(messages.join('\n\n'));
  }
  return result.data;
}
