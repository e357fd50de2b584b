import { type ReactElement, useState } from 'react';

import { type BirthDetails, getBirthOffsetSeconds } from '../../domain/chart/birth-details';
import { formatUtcOffset } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { TextField } from '../../ui/text-field';
import { parseUtcOffset } from './parse-utc-offset';

interface UtcOffsetSheetProps {
  birth: BirthDetails;
  /** null restores the offset of the birth city's time zone. */
  onSubmit(utcOffsetSeconds: number | null): void;
  onClose(): void;
}

export function UtcOffsetSheet({ birth, onSubmit, onClose }: UtcOffsetSheetProps): ReactElement {
  const [text, setText] = useState(() => formatUtcOffset(getBirthOffsetSeconds(birth)));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const utcOffsetSeconds = parseUtcOffset(text);

  function submitText(): void {
    setHasSubmitted(true);
    if (utcOffsetSeconds !== null) {
      onSubmit(utcOffsetSeconds);
    }
  }

  return (
    <Sheet
      title={t('profile.offset.sheetTitle')}
      onClose={onClose}
      footer={<Button label={t('profile.offset.apply')} onPress={submitText} />}
    >
      <TextField
        label={t('profile.offset.field')}
        hint={t('profile.offset.fieldHint')}
        error={
          hasSubmitted && utcOffsetSeconds === null ? t('profile.offset.fieldError') : undefined
        }
        value={text}
        onChange={setText}
        onSubmitEditing={submitText}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
      />
      <Text color="textSecondary">{t('profile.offset.sheetMessage')}</Text>
      {birth.utcOffsetSeconds !== null && (
        <TextButton label={t('profile.offset.useAutomatic')} onPress={() => onSubmit(null)} />
      )}
    </Sheet>
  );
}
