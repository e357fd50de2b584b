import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text } from '../ui/text';
import { GlossaryTerm, type Term } from './glossary-term';

interface GlossaryFactProps {
  term: Term;
  label: string;
  value: string;
  detail: string;
  style?: StyleProp<ViewStyle>;
}

/** A label, a value and a detail on three lines, which open the explanation of term. */
export function GlossaryFact({
  term,
  label,
  value,
  detail,
  style,
}: GlossaryFactProps): ReactElement {
  return (
    <GlossaryTerm
      term={term}
      accessibilityLabel={`${label}: ${value}, ${detail}`}
      style={[styles.fact, style]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="subheading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </GlossaryTerm>
  );
}

const styles = StyleSheet.create({
  fact: { minWidth: 72, flexGrow: 1, flexShrink: 1, justifyContent: 'flex-start' },
});
