import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RestoreButton } from '../../components/restore-button';
import { t } from '../../i18n/i18n';
import type { RootScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { GradientPanel } from '../../ui/gradient-panel';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { NARROW_WINDOW_WIDTH, SCREEN_MARGIN, SPACING } from '../../ui/theme';
import { FONT_FAMILY } from '../../ui/typography';
import { WelcomeIllustration } from './welcome-illustration';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const titleVariant = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'title' : 'display';
  return (
    <GradientPanel
      planet="saturn"
      style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <ScrollView alwaysBounceVertical={false} tabIndex={0} contentContainerStyle={styles.content}>
        <WelcomeIllustration />
        <Column gap="md" style={styles.text}>
          <Text role="heading" variant={titleVariant}>
            {`${t('profile.welcome.title')}\n`}
            <Text variant={titleVariant} color="accent" style={styles.emphasis}>
              {t('profile.welcome.titleEmphasis')}
            </Text>
          </Text>
          <Text color="textSecondary">{t('profile.welcome.message')}</Text>
        </Column>
        <Column gap="sm" style={styles.actions}>
          <Button
            label={t('profile.welcome.start')}
            onPress={() => navigation.navigate('OnboardingBirthDetails')}
          />
          <RestoreButton label={t('profile.welcome.restore')} />
          <Row gap="sm" style={styles.privacyNote}>
            <Icon source={Lock} size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={styles.privacyText}>
              {t('profile.welcome.privacy')}
            </Text>
          </Row>
        </Column>
      </ScrollView>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { flexGrow: 1 },
  text: { paddingHorizontal: SCREEN_MARGIN },
  emphasis: { fontFamily: FONT_FAMILY.serifItalic },
  actions: { padding: SCREEN_MARGIN, paddingBottom: SPACING.md },
  privacyNote: { justifyContent: 'center', marginTop: SPACING.xs },
  privacyText: { flexShrink: 1 },
});
