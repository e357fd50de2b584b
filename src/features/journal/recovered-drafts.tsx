import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConfirmedDelete } from '../../components/use-confirmed-delete';
import {
  isSameDraftTarget,
  type JournalDraft,
  listJournalDrafts,
} from '../../database/journal-drafts';
import { t } from '../../i18n/i18n';
import { createQueryAtom } from '../../state/query';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { SPACING, useTheme } from '../../ui/theme';
import { deleteDraftAtom } from './entry-actions';
import { Excerpt } from './entry-card';
import { createExcerpt } from './entry-text';

/**
 * The draft that each target's editor resumes. A restored backup can add an older draft of the same
 * target, which is offered once the newer one is saved or discarded.
 */
const resumableDraftsAtom = createQueryAtom('journalDrafts', (database) => {
  const drafts = listJournalDrafts(database);
  return drafts.filter(
    (draft) => draft === drafts.find((other) => isSameDraftTarget(other, draft)),
  );
});

export function RecoveredDrafts(): ReactElement[] {
  const drafts = useAtomValue(resumableDraftsAtom);
  return drafts.map((draft) => <DraftCard key={draft.key} draft={draft} />);
}

function DraftCard({ draft }: { draft: JournalDraft }): ReactElement {
  const { key, text, entryId, pastEvent } = draft;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const deleteDraft = useSetAtom(deleteDraftAtom);
  const confirmDiscard = useConfirmedDelete(
    {
      title: t('journal.drafts.discardTitle'),
      message: t('journal.drafts.discardMessage'),
      confirmLabel: t('journal.drafts.discard'),
    },
    () => deleteDraft(key),
  );

  function openEditor(): void {
    if (entryId === null) {
      navigation.navigate('NewJournalEntry', pastEvent ? { pastEvent } : undefined);
    } else {
      navigation.navigate('EditJournalEntry', { entryId });
    }
  }

  return (
    <Card style={[styles.card, { borderColor: colors.chartStroke }]}>
      <Row gap="sm">
        <Icon source={History} size={15} color="accent" />
        <Text role="heading" variant="overline" color="accent">
          {t(entryId === null ? 'journal.drafts.newEntry' : 'journal.drafts.editedEntry')}
        </Text>
      </Row>
      <Excerpt text={createExcerpt(text)} lineCount={2} />
      <Row isJustified isWrapping style={styles.actions}>
        <TextButton hasChevron label={t('journal.drafts.continue')} onPress={openEditor} />
        <TextButton
          label={t('journal.drafts.discard')}
          accessibilityLabel={t('journal.drafts.discardLabel')}
          onPress={confirmDiscard}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  actions: { marginTop: -SPACING.sm },
});
