import { useNavigation } from '@react-navigation/native';
import Diamond from 'lucide-react-native/icons/diamond';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n/i18n';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';

export function TabHeader({ title }: { title: string }): ReactElement {
  return (
    <Row isJustified isWrapping style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <HeaderActions />
    </Row>
  );
}

export const HeaderActions = memo(function HeaderActions(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.actions}>
      <IconButton
        showsLabel
        icon={Diamond}
        label={t('navigation.chartButton')}
        onPress={() => navigation.navigate('Chart')}
      />
      <IconButton
        icon={Settings2}
        label={t('navigation.titles.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
  // Aligns the visible edge of the last button, not its touch target, with the screen margin.
  actions: { marginRight: -SPACING.xs },
});
