import { useNavigation } from '@react-navigation/native';
import Diamond from 'lucide-react-native/icons/diamond';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { t } from '../i18n/i18n';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { NARROW_WINDOW_WIDTH, SPACING } from '../ui/theme';
import { useHasLargeText } from '../ui/use-has-large-text';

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
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="xs" style={styles.actions}>
      <IconButton
        showsLabel={!hasLargeText || width >= NARROW_WINDOW_WIDTH}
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
