import { useNavigation } from '@react-navigation/native';
import { useField, useForm } from '@tanstack/react-form';
import { useSetAtom } from 'jotai';
import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';

import { bindField } from '../../components/form';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useSubmit } from '../../components/use-submit';
import type { DraftTarget } from '../../database/journal-drafts';
import { t } from '../../i18n/i18n';
import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { EditorFooter } from './editor-footer';
import { deleteDraftAtom } from './entry-actions';
import { EntryInput } from './entry-input';
import { countCharacters, validateMaximumLength, validateMinimumLength } from './entry-text';
import { useDraft } from './use-draft';

interface JournalEditorProps {
  target: DraftTarget;
  /** '' for a new entry. */
  savedText: string;
  heading: ReactNode;
  placeholder: string;
  /** Stores text and deletes the draft that has draftKey. Throws on failure. */
  onSave(text: string, draftKey: string): void;
  /** Deletes the entry and the draft that has draftKey. Throws on failure. */
  onDelete?(draftKey: string): void;
}

export function JournalEditor({
  target,
  savedText,
  heading,
  placeholder,
  onSave,
  onDelete,
}: JournalEditorProps): ReactElement {
  const navigation = useNavigation();
  const deleteDraft = useSetAtom(deleteDraftAtom);
  const draft = useDraft(target);
  const isUnsaved = (text: string): boolean => text.trim() !== savedText.trim();

  const form = useForm({
    defaultValues: { text: draft.recoveredText ?? savedText },
    onSubmit: ({ value }): Promise<void> => submitText(value.text.trim()),
  });
  const field = useField({
    form,
    name: 'text',
    validators: {
      onChange: ({ value }) => validateMaximumLength(value),
      onSubmit: ({ value }) => validateMinimumLength(value),
    },
    listeners: { onChange: ({ value }) => draft.scheduleWrite(isUnsaved(value) ? value : '') },
  });
  const { value: text, error, onChange } = bindField(field);

  const discardDraft = useSubmit(
    () => {
      draft.stopWriting();
      deleteDraft(draft.key);
    },
    { failureMessage: t('common.deleteFailed') },
  );
  const disableDiscardGuard = useDiscardGuard(isUnsaved(text), discardDraft);

  function closeEditor(): void {
    draft.stopWriting();
    disableDiscardGuard();
    navigation.goBack();
  }

  const submitText = useSubmit(
    (validText: string) => {
      onSave(validText, draft.key);
      closeEditor();
    },
    { successMessage: t('journal.editor.saved'), isSingleUse: true },
  );

  function deleteEntry(): void {
    onDelete?.(draft.key);
    closeEditor();
  }

  return (
    <Screen
      footer={
        <EditorFooter
          characterCount={countCharacters(text)}
          error={error}
          onSave={form.handleSubmit}
          onDelete={onDelete && deleteEntry}
        />
      }
    >
      {heading}
      {draft.recoveredText !== null && (
        <Banner icon={History} message={t('journal.drafts.recovered')} />
      )}
      <EntryInput
        value={text}
        onChange={onChange}
        placeholder={placeholder}
        autoFocus={savedText === ''}
      />
    </Screen>
  );
}
