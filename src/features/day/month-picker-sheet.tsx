import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { createRange } from '../../domain/array';
import {
  addMonths,
  type CivilMonth,
  getMonth,
  MAXIMUM_DATE,
  MINIMUM_DATE,
} from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { todayAtom } from '../../state/location';
import { Button } from '../../ui/button';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { OptionGrid } from './option-grid';

const STEPS = ['decade', 'year', 'month'] as const;
const STEP_OPTIONS = STEPS.map((value) => ({
  value,
  label: t(`day.planner.picker.steps.${value}`),
}));

type Step = (typeof STEPS)[number];

function getYear(month: CivilMonth): number {
  return Number(month.slice(0, 4));
}

function getDecade(year: number): number {
  return year - (year % 10);
}

const FIRST_YEAR = getYear(getMonth(MINIMUM_DATE));
const LAST_YEAR = getYear(getMonth(MAXIMUM_DATE));
const YEAR_OPTIONS = createRange(LAST_YEAR - FIRST_YEAR + 1)
  .map((index) => FIRST_YEAR + index)
  .map((value) => ({ value, label: String(value) }));
const DECADE_OPTIONS = YEAR_OPTIONS.filter(({ value }) => value === getDecade(value)).map(
  ({ value }) => ({ value, label: t('day.planner.picker.decade', { year: value }) }),
);

function listMonthOptions(year: number): { value: CivilMonth; label: string }[] {
  return createRange(12)
    .map((index) => addMonths(`${year}-01`, index))
    .map((value) => ({ value, label: formatCivilDate(`${value}-01`, 'monthNameShort') }));
}

interface MonthPickerSheetProps {
  month: CivilMonth;
  onSelect(month: CivilMonth): void;
  onClose(): void;
}

/** Picks any supported month. Choosing a decade leads to its years, and a year to its months. */
export function MonthPickerSheet({
  month,
  onSelect,
  onClose,
}: MonthPickerSheetProps): ReactElement {
  const today = useAtomValue(todayAtom);
  const [step, setStep] = useState<Step>('month');
  const [year, setYear] = useState(getYear(month));
  const title = t(`day.planner.picker.titles.${step}`, { year });

  function selectYear(selectedYear: number, nextStep: Step): void {
    setYear(selectedYear);
    setStep(nextStep);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        <SegmentedControl
          label={t('day.planner.picker.stepLabel')}
          options={STEP_OPTIONS}
          value={step}
          onChange={setStep}
        />
      }
      footer={
        <Button
          variant="secondary"
          label={t('day.planner.picker.currentMonth')}
          onPress={() => onSelect(getMonth(today))}
        />
      }
    >
      {step === 'decade' && (
        <OptionGrid
          label={title}
          columnCount={4}
          options={DECADE_OPTIONS}
          value={getDecade(year)}
          onChange={(decade) => selectYear(decade, 'year')}
        />
      )}
      {step === 'year' && (
        <OptionGrid
          label={title}
          columnCount={2}
          options={YEAR_OPTIONS.filter(({ value }) => getDecade(value) === getDecade(year))}
          value={year}
          onChange={(selectedYear) => selectYear(selectedYear, 'month')}
        />
      )}
      {step === 'month' && (
        <OptionGrid
          label={title}
          columnCount={3}
          options={listMonthOptions(year)}
          value={month}
          onChange={onSelect}
        />
      )}
    </Sheet>
  );
}
