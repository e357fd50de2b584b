import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SingleChoiceProps } from '../../ui/chip-group';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { MINIMUM_TOUCH_SIZE, RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Every grid is as high as the six rows of decades, so that the sheet keeps its height. */
const GRID_HEIGHT = 6 * MINIMUM_TOUCH_SIZE;

export function OptionGrid<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: SingleChoiceProps<Value> & { columnCount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.primary : colors.surface;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={[styles.target, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <View style={[styles.option, { backgroundColor, borderColor: colors.border }]}>
              <Text
                variant="bodyMedium"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    height: GRID_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    margin: -3,
  },
  target: { maxHeight: GRID_HEIGHT / 4, padding: 3 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
});
