import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function DeletedEvent(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={CalendarX}
        title={t('plan.event.missingTitle')}
        message={t('plan.event.missingMessage')}
      >
        <Button
          label={t('plan.event.openPlan')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Plan' }))}
        />
      </EmptyState>
    </Screen>
  );
}
