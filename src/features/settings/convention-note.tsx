import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { NoteRow } from './note-row';

interface ConventionNoteProps {
  title: string;
  text: string;
  /** Marks a rule that this app defines, or picks from several traditions. */
  isAppChoice?: boolean;
}

export function ConventionNote({ isAppChoice, ...note }: ConventionNoteProps): ReactElement {
  return (
    <NoteRow
      {...note}
      badge={isAppChoice && <Badge tone="neutral" label={t('method.appChoice')} />}
    />
  );
}
