import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Planet } from '../../domain/astronomy/planet';
import { t } from '../../i18n/i18n';
import { GradientPanel } from '../../ui/gradient-panel';
import { CARD_HEIGHT, CARD_WIDTH } from './card-size';

interface CardCanvasProps {
  planet: Planet;
  /** The card's content for screen readers. */
  description: string;
  /** SVG elements in card units, drawn between the gradient and children. */
  drawing: ReactNode;
  children: ReactNode;
}

export function CardCanvas({
  planet,
  description,
  drawing,
  children,
}: CardCanvasProps): ReactElement {
  return (
    <GradientPanel
      accessible
      role="img"
      aria-label={t('share.preview', { description })}
      planet={planet}
      style={StyleSheet.absoluteFill}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}>
          {drawing}
        </Svg>
      </View>
      {children}
    </GradientPanel>
  );
}
