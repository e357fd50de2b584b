import { useAtomValue } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TermExplanation } from '../../components/glossary-term';
import { PlanetHeading } from '../../components/planet-heading';
import type { JournalTags } from '../../domain/journal-tags';
import { t } from '../../i18n/i18n';
import { hasBirthTimeAtom } from '../../state/profile';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDisclosure } from '../../ui/use-disclosure';
import { joinTagLabels, listTagLabels, type TagLabel, TagList } from './tag-list';

/** Shows tags, and opens their explanations when pressed. */
export function TagsButton({ tags }: { tags: JournalTags }): ReactElement {
  const hasBirthTime = useAtomValue(hasBirthTimeAtom);
  const sheet = useDisclosure();
  const labels = listTagLabels(tags);
  return (
    <>
      <Touchable
        aria-label={joinTagLabels(labels)}
        accessibilityHint={t('journal.tags.sheetTitle')}
        onPress={sheet.open}
        style={styles.button}
      >
        <Row isJustified gap="sm">
          <TagList labels={labels} />
          <Icon source={Info} size={16} color="textSecondary" />
        </Row>
      </Touchable>
      {sheet.isOpen && (
        <Sheet title={t('journal.tags.sheetTitle')} onClose={sheet.close}>
          <Text color="textSecondary">{t('journal.tags.permanence')}</Text>
          {!hasBirthTime && <Banner message={t('journal.tags.approximate')} />}
          {labels.map((label) => (
            <TagExplanation key={label.term} {...label} />
          ))}
        </Sheet>
      )}
    </>
  );
}

function TagExplanation({ term, planet, text }: TagLabel): ReactElement {
  return (
    <Card>
      <PlanetHeading planet={planet} title={text} subtitle={t(`glossary.terms.${term}.name`)} />
      <TermExplanation term={term} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: SPACING.sm },
});
