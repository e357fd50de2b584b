import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { PageHeader } from '../../ui/page-header';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { NoteRow } from './note-row';

const NOTES = t('privacy.notes', { returnObjects: true });
const CREDITS = t('privacy.credits', { returnObjects: true });

export function PrivacyScreen(): ReactElement {
  return (
    <Screen contentStyle={styles.content}>
      <PageHeader
        planet="mercury"
        icon={ShieldCheck}
        title={t('privacy.title')}
        message={t('privacy.message')}
      />
      <Section title={t('privacy.notesTitle')}>
        <ListCard>
          {NOTES.map((note) => (
            <NoteRow key={note.title} {...note} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('privacy.creditsTitle')}>
        <ListCard>
          {CREDITS.map(({ title, text, license, source }) => (
            <NoteRow
              key={title}
              title={title}
              text={text}
              badge={<Badge tone="neutral" label={license} />}
            >
              <Text variant="caption" color="textSecondary" selectable>
                {source}
              </Text>
            </NoteRow>
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
});
