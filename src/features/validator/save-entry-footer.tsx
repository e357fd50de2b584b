import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDiscardGuard } from '../../components/use-discard-guard';
import { useSubmit } from '../../components/use-submit';
import { t } from '../../i18n/i18n';
import { addJournalEntryAtom, useJournalEntry } from '../../state/journal';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import type { PastEvent } from './validator-form-values';

interface SaveEntryFooterProps {
  entryId: string;
  pastEvent: PastEvent;
  text: string;
}

/** Offers the save again if the user opens the saved entry and deletes it. */
export function SaveEntryFooter({
  entryId,
  pastEvent: { instant, city, description },
  text,
}: SaveEntryFooterProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const addEntry = useSetAtom(addJournalEntryAtom);
  const isSaved = useJournalEntry(entryId) !== null;
  const submitEntry = useSubmit(() =>
    addEntry({ id: entryId, text, pastEvent: { instant, city, eventId: null } }),
  );
  useDiscardGuard(description !== '' && !isSaved);

  if (!isSaved) {
    return <Button icon={Feather} label={t('validator.save')} onPress={submitEntry} />;
  }
  return (
    <Row
      isJustified
      isWrapping
      style={[styles.saved, { backgroundColor: colors.supportiveBackground }]}
    >
      <Row gap="sm" style={styles.message}>
        <Icon source={CircleCheck} size={16} color="supportive" />
        <Text role="alert" variant="labelStrong" color="supportive" style={styles.message}>
          {t('validator.saved')}
        </Text>
      </Row>
      <TextButton
        hasChevron
        label={t('validator.openEntry')}
        onPress={() => navigation.navigate('EditJournalEntry', { entryId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  saved: { paddingHorizontal: SPACING.lg, paddingVertical: 2, borderRadius: RADIUS.input },
  message: { flexShrink: 1 },
});
