import { Fragment, type ReactElement } from 'react';

import { getItem } from '../../domain/array';
import { t } from '../../i18n/i18n';
import { getSignName } from '../../i18n/names';
import type { Point } from '../../ui/geometry';
import { CHART_SIZE, getSignLabelCenter, GRID_STEP } from './cell-geometry';
import type { ChartCell } from './chart-layout';
import type { DivisionalChart } from './chart-state';
import { DiagramText } from './diagram-text';
import { formatPosition, formatWholeDegrees } from './format-position';

const SIGN_ABBREVIATIONS = t('chart.diagram.signAbbreviations', { returnObjects: true });

/** From the centre of a square to the captions in its top corners. */
const CORNER_OFFSET: Point = { x: GRID_STEP / 2 - 6, y: GRID_STEP / 2 - 11 };

interface CaptionsProps {
  chart: DivisionalChart;
  cells: ChartCell[];
}

/** Signs are named when there is no ascendant, so that they are not read as house numbers. */
export function NorthCaptions({ chart, cells }: CaptionsProps): ReactElement {
  return (
    <>
      {cells.map((cell) => (
        <DiagramText
          key={cell.sign}
          {...getSignLabelCenter(cell)}
          fontSize={chart.ascendant ? 11.5 : 9.5}
        >
          {chart.ascendant ? String(cell.sign) : getItem(SIGN_ABBREVIATIONS, cell.sign - 1)}
        </DiagramText>
      ))}
      <FirstHouseCaption chart={chart} cell={getItem(cells, 0)} />
    </>
  );
}

function FirstHouseCaption({
  chart,
  cell,
}: {
  chart: DivisionalChart;
  cell: ChartCell;
}): ReactElement | null {
  if (chart.ascendant === null) {
    return null;
  }
  if (cell.labels.length === 0) {
    return <AscendantCaption chart={chart} {...cell.origin} />;
  }
  const name = t('chart.diagram.ascendantAbbreviation');
  return (
    <DiagramText x={cell.origin.x} y={33} fontSize={11} font="semiBold" color="accent">
      {chart.division === 'birth'
        ? `${name} ${formatWholeDegrees(chart.ascendant.longitude)}`
        : name}
    </DiagramText>
  );
}

export function SouthCaptions({ chart, cells }: CaptionsProps): ReactElement {
  return (
    <>
      {cells.map(({ sign, house, origin }) => (
        <Fragment key={sign}>
          <DiagramText
            x={origin.x - CORNER_OFFSET.x}
            y={origin.y - CORNER_OFFSET.y}
            fontSize={10.5}
            anchor="start"
          >
            {getSignName(sign)}
          </DiagramText>
          {house !== null && (
            <HouseCaption
              house={house}
              x={origin.x + CORNER_OFFSET.x}
              y={origin.y - CORNER_OFFSET.y}
            />
          )}
        </Fragment>
      ))}
      <AscendantCaption chart={chart} x={CHART_SIZE / 2} y={CHART_SIZE / 2} />
    </>
  );
}

function HouseCaption({ house, x, y }: Point & { house: number }): ReactElement {
  if (house === 1) {
    return (
      <DiagramText x={x} y={y} fontSize={10.5} anchor="end" font="semiBold" color="accent">
        {t('chart.diagram.ascendantAbbreviation')}
      </DiagramText>
    );
  }
  return (
    <DiagramText x={x} y={y} fontSize={9.5} anchor="end">
      {t('chart.diagram.houseAbbreviation', { house })}
    </DiagramText>
  );
}

function AscendantCaption({ chart, x, y }: Point & { chart: DivisionalChart }): ReactElement {
  const { ascendant, division } = chart;
  return (
    <>
      <DiagramText x={x} y={y - 10} fontSize={18} font="serif" color="accent">
        {ascendant ? t('chart.diagram.ascendant') : t('chart.diagram.signsOnly')}
      </DiagramText>
      <DiagramText x={x} y={y + 11} fontSize={12.5}>
        {ascendant ? formatPosition(ascendant, division) : t('chart.diagram.atNoon')}
      </DiagramText>
    </>
  );
}
