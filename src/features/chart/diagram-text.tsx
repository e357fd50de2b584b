import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import type { Point } from '../../ui/geometry';
import { type ThemeColor, useTheme } from '../../ui/theme';
import { FONT_FAMILY } from '../../ui/typography';

/** Half the cap height of Inter, divided by the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

interface DiagramTextProps extends Point {
  children: string;
  fontSize: number;
  font?: keyof typeof FONT_FAMILY;
  color?: ThemeColor;
  anchor?: 'start' | 'middle' | 'end';
}

/** One line of SVG text, centred vertically on y. */
export function DiagramText({
  x,
  y,
  children,
  fontSize,
  font = 'regular',
  color = 'textSecondary',
  anchor = 'middle',
}: DiagramTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_OFFSET_RATIO}
      fill={colors[color]}
      fontFamily={FONT_FAMILY[font]}
      fontSize={fontSize}
      textAnchor={anchor}
    >
      {children}
    </SvgText>
  );
}
