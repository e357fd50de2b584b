import type { ReactElement } from 'react';

import { isMarkedRetrograde } from '../../domain/chart/placements';
import { t } from '../../i18n/i18n';
import { GlyphPath } from '../../ui/planet-glyph';
import { useTheme } from '../../ui/theme';
import type { LabelLayout } from './chart-layout';
import type { ChartDivision } from './chart-state';
import { DiagramText } from './diagram-text';
import { formatWholeDegrees } from './format-position';

/** Positions are relative to the centre of the label. */
const LABEL_METRICS = {
  stacked: {
    glyph: { x: 0, y: -8, size: 21 },
    text: { x: 0, y: 11, size: 11.5, anchor: 'middle' },
  },
  inline: { glyph: { x: -24, y: 0, size: 15 }, text: { x: -15, y: 0, size: 11, anchor: 'start' } },
  compact: {
    glyph: { x: -10, y: 0, size: 15 },
    text: { x: -3, y: 0, size: 10.5, anchor: 'start' },
  },
} as const;

function formatLabelText({ placement, format }: LabelLayout, division: ChartDivision): string {
  const name = t(`chart.diagram.planetAbbreviations.${placement.planet}`);
  const degrees = division === 'birth' ? formatWholeDegrees(placement.longitude) : '';
  if (format === 'compact') {
    return degrees || name;
  }
  const mark = isMarkedRetrograde(placement) ? t('chart.diagram.retrogradeAbbreviation') : '';
  return `${name} ${degrees}${mark}`.trimEnd();
}

interface PlanetLabelProps {
  label: LabelLayout;
  division: ChartDivision;
}

export function PlanetLabel({ label, division }: PlanetLabelProps): ReactElement {
  const { colors } = useTheme();
  const { center, placement } = label;
  const { glyph, text } = LABEL_METRICS[label.format];
  return (
    <>
      <GlyphPath
        planet={placement.planet}
        centerX={center.x + glyph.x}
        centerY={center.y + glyph.y}
        size={glyph.size}
        stroke={colors[placement.planet]}
      />
      <DiagramText
        x={center.x + text.x}
        y={center.y + text.y}
        fontSize={text.size}
        anchor={text.anchor}
        font="medium"
        color="text"
      >
        {formatLabelText(label, division)}
      </DiagramText>
    </>
  );
}
