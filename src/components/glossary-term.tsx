import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { glossary } from '../i18n/en/glossary';
import { t } from '../i18n/i18n';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useDisclosure } from '../ui/use-disclosure';

export type Term = keyof typeof glossary.terms;

interface GlossaryTermProps {
  term: Term;
  children: ReactNode;
  /** Defaults to "What is term?". Pass the visible text when children show a value. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Makes children a button that opens the explanation of term. */
export function GlossaryTerm({
  term,
  children,
  accessibilityLabel,
  style,
}: GlossaryTermProps): ReactElement {
  const sheet = useDisclosure();
  const name = t(`glossary.terms.${term}.name`);
  const question = t('glossary.explain', { term: name });
  return (
    <>
      <Touchable
        aria-label={accessibilityLabel ?? question}
        accessibilityHint={accessibilityLabel && question}
        onPress={sheet.open}
        style={style}
      >
        {children}
      </Touchable>
      {sheet.isOpen && (
        <Sheet title={name} onClose={sheet.close}>
          <TermExplanation term={term} />
        </Sheet>
      )}
    </>
  );
}

export function TermExplanation({ term }: { term: Term }): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="overline" color="accent">
        {t(`glossary.terms.${term}.meaning`)}
      </Text>
      <Text>{t(`glossary.terms.${term}.explanation`)}</Text>
    </Column>
  );
}

/** A line of links to the explanations of the terms that the content above it uses. */
export function GlossaryLinks({ terms }: { terms: readonly Term[] }): ReactElement {
  return (
    <Row isWrapping style={styles.links}>
      {terms.map((term) => (
        <GlossaryTerm key={term} term={term}>
          <Row gap="xs">
            <Icon source={Info} size={14} color="accent" />
            <Text variant="label" color="accent">
              {t(`glossary.terms.${term}.name`)}
            </Text>
          </Row>
        </GlossaryTerm>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: SPACING.lg, marginVertical: -SPACING.sm },
});
