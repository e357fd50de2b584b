import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSubmit } from '../../components/use-submit';
import { CHART_STYLES } from '../../database/schema';
import { t } from '../../i18n/i18n';
import { hasBirthTimeAtom } from '../../state/profile';
import { updateSettingsAtom } from '../../state/settings';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { type ChartDivision, type ChartStyle, chartStyleAtom } from './chart-state';

const STYLE_OPTIONS = CHART_STYLES.map((value) => ({ value, label: t(`chart.styles.${value}`) }));
const DIVISION_OPTIONS = [
  { value: 'birth', label: t('chart.divisions.birth') },
  { value: 'navamsa', label: t('chart.divisions.navamsa') },
] as const;

interface ChartControlsProps {
  division: ChartDivision;
  onChangeDivision(division: ChartDivision): void;
}

export function ChartControls({ division, onChangeDivision }: ChartControlsProps): ReactElement {
  const hasBirthTime = useAtomValue(hasBirthTimeAtom);
  const chartStyle = useAtomValue(chartStyleAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const saveChartStyle = useSubmit((value: ChartStyle) => updateSettings({ chartStyle: value }));

  return (
    <Row isWrapping gap="sm">
      <SegmentedControl
        label={t('chart.styles.label')}
        options={STYLE_OPTIONS}
        value={chartStyle}
        onChange={saveChartStyle}
        style={styles.control}
      />
      {hasBirthTime && (
        <SegmentedControl
          label={t('chart.divisions.label')}
          options={DIVISION_OPTIONS}
          value={division}
          onChange={onChangeDivision}
          style={styles.control}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1 },
});
