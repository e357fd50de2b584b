import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  type CivilMonth,
  getMonth,
  MAXIMUM_DATE,
  MINIMUM_DATE,
} from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDisclosure } from '../../ui/use-disclosure';
import { MonthPickerSheet } from './month-picker-sheet';

interface MonthSelectorProps {
  month: CivilMonth;
  onChange(month: CivilMonth): void;
  onShift(step: number): void;
}

export function MonthSelector({ month, onChange, onShift }: MonthSelectorProps): ReactElement {
  const picker = useDisclosure();
  const title = formatCivilDate(`${month}-01`, 'monthAndYear');

  function selectMonth(selectedMonth: CivilMonth): void {
    picker.close();
    onChange(selectedMonth);
  }

  return (
    <Row isJustified style={styles.row}>
      <Touchable
        aria-label={t('day.planner.changeMonth', { month: title })}
        onPress={picker.open}
        style={styles.button}
      >
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <Icon source={ChevronDown} color="accent" />
      </Touchable>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('day.planner.previousMonth')}
          isDisabled={month <= getMonth(MINIMUM_DATE)}
          onPress={() => onShift(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('day.planner.nextMonth')}
          isDisabled={month >= getMonth(MAXIMUM_DATE)}
          onPress={() => onShift(1)}
        />
      </Row>
      {picker.isOpen && (
        <MonthPickerSheet month={month} onSelect={selectMonth} onClose={picker.close} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.xs },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
