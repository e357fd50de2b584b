import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { PolarNotice } from '../../components/polar-notice';
import type { City } from '../../domain/location';
import { SCREEN_CONTENT_STYLE } from '../../ui/screen';

export function PolarHoursView({ city }: { city: City }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <PolarNotice city={city} />
    </ScrollView>
  );
}
