import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { MoonPhase } from '../../ui/moon-phase';
import { useTheme } from '../../ui/theme';

const MARKER_SIZE = 12;
const ELONGATIONS = { new: 0, full: 180 };

interface PhaseMarkerProps {
  phase: keyof typeof ELONGATIONS;
  size?: number;
}

export function PhaseMarker({ phase, size = MARKER_SIZE }: PhaseMarkerProps): ReactElement {
  return <MoonPhase elongation={ELONGATIONS[phase]} size={size} />;
}

export function EventMarker(): ReactElement {
  const { colors } = useTheme();
  return <Bookmark aria-hidden size={MARKER_SIZE} color={colors.accent} fill={colors.accent} />;
}
