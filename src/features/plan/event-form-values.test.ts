import { createNewEventValues, parseDurationMinutes, validateEventForm } from './event-form-values';

const NOW = Date.parse('2027-01-14T08:22:30Z');

function buildPrefill(start: string) {
  return { window: { start: Date.parse(start), end: Date.parse('2027-01-14T12:00:00Z') } };
}

describe('createNewEventValues', () => {
  it('rounds the start of a window up to the minute', () => {
    const { start } = createNewEventValues(buildPrefill('2027-01-14T10:00:10Z'), NOW);

    expect(start).toBe(Date.parse('2027-01-14T10:01:00Z'));
  });

  it('starts on the next minute in a window that has begun', () => {
    const { start } = createNewEventValues(buildPrefill('2027-01-14T08:00:00Z'), NOW);

    expect(start).toBe(Date.parse('2027-01-14T08:23:00Z'));
  });

  it.each([
    ['2027-01-14T09:00:00Z', 15],
    ['2027-01-14T08:30:00Z', 5],
    ['2027-01-14T08:25:00Z', null],
  ])('gives a start at %s the reminder lead %s', (start, expectedLead) => {
    expect(createNewEventValues(buildPrefill(start), NOW).reminderLeadMinutes).toBe(expectedLead);
  });
});

describe('parseDurationMinutes', () => {
  it.each([
    ['5', 5],
    [' 045 ', 45],
    ['1440', 1440],
  ])('parses "%s"', (text, expectedMinutes) => {
    expect(parseDurationMinutes(text)).toBe(expectedMinutes);
  });

  it.each(['', '4', '1441', '7.5', '1e2', '-30', 'soon'])('rejects "%s"', (text) => {
    expect(parseDurationMinutes(text)).toBeNull();
  });
});

describe('validateEventForm', () => {
  it.each([
    ['  ', 'Give the event a title.'],
    [` ${'a'.repeat(80)} `, undefined],
    ['a'.repeat(81), 'Shorten the title to 80 characters. It has 81.'],
  ])('validates the trimmed length of title %#', (title, expectedError) => {
    const values = { ...createNewEventValues(undefined, NOW), title };

    expect(validateEventForm(values).title).toBe(expectedError);
  });
});
