import { listJournalEntries, listJournalMahadashaLords } from '../../database/journal-entries';
import { findActiveDasha } from '../../domain/chart/dasha';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { hasBirthTimeAtom, natalContextAtom } from '../../state/profile';
import { createQueryAtom } from '../../state/query';
import { timeFormatterAtom } from '../../state/time-formatter';

/** Returns '2022–29', or '1986–2006' across a century. */
function formatYearRange(startYear: string, endYear: string): string {
  const isSameCentury = startYear.slice(0, 2) === endYear.slice(0, 2);
  return `${startYear}–${isSameCentury ? endYear.slice(2) : endYear}`;
}

/** One filter option per Mahadasha lord that tags an entry, newest first. */
export const mahadashaOptionsAtom = createQueryAtom('journalEntries', (database, get) => {
  const { mahadashas } = get(natalContextAtom);
  const { formatDate } = get(timeFormatterAtom);
  const labelKey = get(hasBirthTimeAtom) ? 'chapter' : 'approximateChapter';
  const newestEntries = listJournalMahadashaLords(database)
    .flatMap((mahadashaLord) =>
      listJournalEntries(database, { mahadashaLord, searchText: '', limit: 1 }),
    )
    .sort((first, second) => second.taggedInstant - first.taggedInstant);

  return newestEntries.map(({ mahadashaLord, taggedInstant }) => {
    const planet = getPlanetName(mahadashaLord);
    const { lord, start, end } = findActiveDasha(mahadashas, taggedInstant).mahadasha;
    const years = formatYearRange(formatDate(start, 'year'), formatDate(end, 'year'));
    // A tag from earlier birth details can disagree with the current chart, and then has no years.
    const label =
      lord === mahadashaLord ? t(`journal.filter.${labelKey}`, { planet, years }) : planet;
    return { value: mahadashaLord, label };
  });
});
