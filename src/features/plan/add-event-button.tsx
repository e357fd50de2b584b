import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { FloatingButton } from '../../ui/floating-button';

export function AddEventButton({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const navigation = useNavigation();
  const ButtonComponent = isFloating ? FloatingButton : Button;
  return (
    <ButtonComponent
      icon={Plus}
      label={t('plan.add')}
      onPress={() => navigation.navigate('NewEvent')}
    />
  );
}
