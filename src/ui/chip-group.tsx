import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './chip';
import { Row } from './layout';
import { ScrollRow } from './scroll-row';
import { SPACING } from './theme';

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** Scrolls one line of chips through the screen's margins instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactElement {
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return isScrollable ? (
    <ScrollRow role="radiogroup" aria-label={label}>
      {chips}
    </ScrollRow>
  ) : (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.chips}>
      {chips}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm },
});
