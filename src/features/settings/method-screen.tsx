import Orbit from 'lucide-react-native/icons/orbit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GlossaryLinks, type Term } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import { t } from '../../i18n/i18n';
import { ListCard } from '../../ui/card';
import { PageHeader } from '../../ui/page-header';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/theme';
import { BirthInputs, CurrentInputs } from './calculation-inputs';
import { ConventionNote } from './convention-note';
import { CONVENTIONS } from './conventions';
import { CategoryTable, RelationTable } from './planet-tables';
import { PointsTable, RatingTable } from './score-tables';

export function MethodScreen(): ReactElement {
  return (
    <Screen contentStyle={styles.content}>
      <PageHeader
        planet="saturn"
        icon={Orbit}
        title={t('method.title')}
        message={t('method.message')}
      />
      <CurrentInputs />
      <BirthInputs />
      <Section title={t('method.scoreTitle')}>
        <PointsTable />
        <RatingTable />
        <CategoryTable />
        <RelationTable />
        <GlossaryLinks terms={['hora', 'choghadiya', 'mahadasha', 'vara']} />
      </Section>
      <Conventions topic="positions" terms={['ayanamsa', 'lagna', 'rahu', 'ketu']} />
      <Conventions
        topic="day"
        terms={['rahuKaal', 'yamaganda', 'gulika', 'abhijit', 'panchanga']}
      />
      <Conventions topic="suggestions" terms={['tarabala', 'chandrabala', 'chandrashtama']} />
      <Conventions topic="chapters" terms={['vimshottari', 'nakshatra', 'sadeSati']} />
      <GuidanceNote />
    </Screen>
  );
}

interface ConventionsProps {
  topic: keyof typeof CONVENTIONS;
  terms: readonly Term[];
}

function Conventions({ topic, terms }: ConventionsProps): ReactElement {
  const { title, notes } = CONVENTIONS[topic];
  return (
    <Section title={title}>
      <ListCard>
        {notes.map((note) => (
          <ConventionNote key={note.title} {...note} />
        ))}
      </ListCard>
      <GlossaryLinks terms={terms} />
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
});
