import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useConfirmedDelete } from '../../components/use-confirmed-delete';
import { MAXIMUM_JOURNAL_TEXT_LENGTH } from '../../database/limits';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface EditorFooterProps {
  characterCount: number;
  error: string | undefined;
  onSave(): void;
  /** Called after the user confirms. */
  onDelete?(): void;
}

export function EditorFooter({
  characterCount,
  error,
  onSave,
  onDelete,
}: EditorFooterProps): ReactElement {
  const isTooLong = characterCount > MAXIMUM_JOURNAL_TEXT_LENGTH;
  return (
    <>
      {error !== undefined && <FieldError message={error} />}
      <Row gap="sm">
        {onDelete && <DeleteButton onDelete={onDelete} />}
        <Column isFlexible>
          <Text variant="caption" color={isTooLong ? 'care' : 'textSecondary'} isTabular>
            {t('journal.editor.characterCount', {
              length: characterCount,
              maximum: MAXIMUM_JOURNAL_TEXT_LENGTH,
            })}
          </Text>
        </Column>
        <Button icon={Check} label={t('common.save')} onPress={onSave} />
      </Row>
    </>
  );
}

function DeleteButton({ onDelete }: { onDelete(): void }): ReactElement {
  const confirmDelete = useConfirmedDelete(
    { title: t('journal.delete.title'), message: t('journal.delete.message') },
    onDelete,
  );
  return <IconButton icon={Trash} label={t('journal.delete.action')} onPress={confirmDelete} />;
}
