import { atom, useAtomValue } from 'jotai';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';

import { TabHeader } from '../../components/tab-header';
import { t } from '../../i18n/i18n';
import type { TabScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { EntryList } from './entry-list';
import { mahadashaOptionsAtom } from './mahadasha-options';
import { RecoveredDrafts } from './recovered-drafts';

const hasEntriesAtom = atom((get) => get(mahadashaOptionsAtom).length > 0);

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>): ReactElement {
  const hasEntries = useAtomValue(hasEntriesAtom);
  const header = <TabHeader title={t('navigation.tabs.Journal')} />;
  const openEditor = (): void => navigation.navigate('NewJournalEntry');

  if (!hasEntries) {
    return (
      <Screen safeEdges={['top']} header={header}>
        <RecoveredDrafts />
        <EmptyState
          icon={Feather}
          title={t('journal.empty.title')}
          message={t('journal.empty.message')}
        >
          <Button icon={Feather} label={t('journal.empty.action')} onPress={openEditor} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen safeEdges={['top']} header={header} isScrollable={false}>
      <EntryList onWrite={openEditor} />
    </Screen>
  );
}
