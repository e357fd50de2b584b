import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_QUESTION_LENGTH } from '../../database/limits';
import { t } from '../../i18n/i18n';
import { Column } from '../../ui/layout';
import { ScrollRow } from '../../ui/scroll-row';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export const EXAMPLE_QUESTIONS = t('analysis.form.examples', { returnObjects: true });

interface QuestionFieldProps {
  value: string;
  error: string | undefined;
  onChange(question: string): void;
}

/** The input has no maxLength, which would truncate pasted text without a message. */
export function QuestionField({ value, error, onChange }: QuestionFieldProps): ReactElement {
  const { length } = value.trim();
  return (
    <Column gap="xs">
      <TextField
        multiline
        label={t('analysis.form.question')}
        placeholder={t('analysis.form.questionPlaceholder')}
        hint={t('analysis.form.questionCounter', { length, maximum: MAXIMUM_QUESTION_LENGTH })}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={value}
        error={error}
        onChange={onChange}
      />
      {length === 0 && <ExampleQuestions onSelect={onChange} />}
    </Column>
  );
}

function ExampleQuestions({ onSelect }: { onSelect(question: string): void }): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollRow>
      {EXAMPLE_QUESTIONS.map((question) => (
        <Touchable
          key={question}
          aria-label={t('analysis.form.example', { question })}
          onPress={() => onSelect(question)}
        >
          <View style={[styles.example, { backgroundColor: `${colors.accent}14` }]}>
            <Text variant="label" color="accent">
              {t('analysis.quotation', { question })}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  example: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
