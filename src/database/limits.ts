/** Field limits that the forms and the backup schema share. */
export const MAXIMUM_NAME_LENGTH = 60;
export const MAXIMUM_TITLE_LENGTH = 80;
export const MAXIMUM_QUESTION_LENGTH = 280;
export const MAXIMUM_JOURNAL_TEXT_LENGTH = 5000;
export const MINIMUM_DURATION_MINUTES = 5;
export const MAXIMUM_DURATION_MINUTES = 1440;
export const REMINDER_LEAD_MINUTES = [5, 15, 30, 60] as const;
