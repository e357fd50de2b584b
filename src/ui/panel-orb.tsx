import type { ReactElement } from 'react';

import type { Planet } from '../domain/astronomy/planet';
import { PlanetOrb } from './planet-orb';
import { useHasLargeText } from './use-has-large-text';

/** The decorative orb beside a panel's text. It is omitted when large text needs the width. */
export function PanelOrb({ planet }: { planet: Planet }): ReactElement | null {
  return useHasLargeText() ? null : <PlanetOrb planet={planet} size={54} />;
}
