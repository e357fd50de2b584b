import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { ANALYSIS_RANGES, type AnalysisRangeDays } from '../../domain/timing/analysis';
import {
  HOURS_OPTIONS,
  type HoursOption,
  resolveHoursOption,
} from '../../domain/timing/hour-range';
import { t } from '../../i18n/i18n';
import { settingsAtom } from '../../state/settings';
import { useTimeFormatter } from '../../state/time-formatter';
import type { SingleChoiceProps } from '../../ui/chip-group';
import { Field } from '../../ui/field';
import { SegmentedControl } from '../../ui/segmented-control';

type ChoiceFieldProps<Value> = Pick<SingleChoiceProps<Value>, 'value' | 'onChange'>;

const RANGE_CHOICES = ANALYSIS_RANGES.map((value) => ({
  value,
  label: t(`analysis.form.ranges.days${value}`),
}));
const HOURS_CHOICES = HOURS_OPTIONS.map((value) => ({
  value,
  label: t(`analysis.form.hoursOptions.${value}`),
}));

export function RangeField({ value, onChange }: ChoiceFieldProps<AnalysisRangeDays>): ReactElement {
  const label = t('analysis.form.range');
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={RANGE_CHOICES} value={value} onChange={onChange} />
    </Field>
  );
}

export function HoursField({ value, onChange }: ChoiceFieldProps<HoursOption>): ReactElement {
  const { formatClockTime } = useTimeFormatter();
  const { start, end } = resolveHoursOption(value, useAtomValue(settingsAtom).activeHours);
  const label = t('analysis.form.hours');
  const hint =
    start === end
      ? t('analysis.form.allHoursHint')
      : t('analysis.form.hoursHint', { start: formatClockTime(start), end: formatClockTime(end) });
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl label={label} options={HOURS_CHOICES} value={value} onChange={onChange} />
    </Field>
  );
}
