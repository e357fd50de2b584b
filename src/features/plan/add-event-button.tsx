import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';

export function AddEventButton({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon={Plus}
      label={t('plan.add')}
      onPress={() => navigation.navigate('NewEvent')}
      style={style}
    />
  );
}
