import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

export function NowActions({ variant }: { variant: 'primary' | 'secondary' }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row isWrapping gap="sm">
      <Button
        variant={variant}
        icon={Sparkles}
        label={t('now.findTime')}
        onPress={() => navigation.navigate('Analysis')}
        style={styles.primary}
      />
      <Button
        variant="secondary"
        icon={Share}
        label={t('now.share')}
        onPress={() => navigation.navigate('Share', { card: 'hora' })}
        style={styles.secondary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  primary: { flexGrow: 20 },
  secondary: { flexGrow: 1 },
});
