import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { t } from '../../i18n/i18n';
import { GRADIENT_THEME, type Theme, ThemeContext } from '../../ui/theme';
import { CARD_HEIGHT, CARD_WIDTH } from './card-size';

interface CardCanvasProps {
  /** The card's content for screen readers. */
  description: string;
  theme?: Theme;
  background: ReactNode;
  /** SVG elements in card units, drawn between background and children. */
  drawing: ReactNode;
  children: ReactNode;
}

/** Stacks the layers of a card, in colours that do not follow the system's colour scheme. */
export function CardCanvas({
  description,
  theme = GRADIENT_THEME,
  background,
  drawing,
  children,
}: CardCanvasProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={t('share.preview', { description })}
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.background }]}
    >
      {background}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}>
          {drawing}
        </Svg>
      </View>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </View>
  );
}
