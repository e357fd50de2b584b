import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useSetAtom } from 'jotai';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { CategoryField } from '../../components/category-field';
import { bindField, createFormValidator } from '../../components/form';
import { GuidanceNote } from '../../components/guidance-note';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useSubmit } from '../../components/use-submit';
import type { SavedAnalysis } from '../../database/analyses';
import type { City } from '../../domain/location';
import type { Category } from '../../domain/timing/category';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { runAnalysisAtom } from './analysis-atoms';
import {
  type AnalysisFormValues,
  createAnalysisFormValues,
  resolveCategory,
  validateAnalysisForm,
} from './analysis-form-values';
import { AnalysisHistory } from './analysis-history';
import { PolarBanner } from './polar-banner';
import { EXAMPLE_QUESTIONS, QuestionField } from './question-field';
import { HoursField, RangeField } from './search-fields';

interface AnalysisFormProps {
  city: City;
  editedAnalysis: SavedAnalysis | null;
}

export function AnalysisForm({ city, editedAnalysis }: AnalysisFormProps): ReactElement {
  const navigation = useNavigation();
  const runAnalysis = useSetAtom(runAnalysisAtom);
  const [savedQuestion, setSavedQuestion] = useState(editedAnalysis?.question);

  const submitValues = useSubmit((values: AnalysisFormValues) => {
    const category = resolveCategory(values);
    // The form stays mounted below the result, where the second tap of a double tap can reach it.
    if (category && navigation.isFocused()) {
      const { rangeDays, hoursOption } = values;
      const question = values.question.trim();
      const analysisId = runAnalysis({ question, category, rangeDays, hoursOption, city });
      setSavedQuestion(question);
      Keyboard.dismiss();
      navigation.navigate('AnalysisResult', { analysisId });
    }
  });
  const form = useForm({
    defaultValues: createAnalysisFormValues(editedAnalysis),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createFormValidator(validateAnalysisForm) },
    onSubmit: ({ value }) => submitValues(value),
    // On a small phone the keyboard covers the category's error.
    onSubmitInvalid: () => Keyboard.dismiss(),
  });
  const currentValues = useStore(form.store, (state) => state.values);
  const currentCategory = resolveCategory(currentValues);
  const recoverableQuestions = ['', savedQuestion, ...EXAMPLE_QUESTIONS];
  const hasUnsavedQuestion = !recoverableQuestions.includes(currentValues.question.trim());
  useDiscardGuard(hasUnsavedQuestion);

  return (
    <Screen
      footer={
        <Button icon={Sparkles} label={t('analysis.form.submit')} onPress={form.handleSubmit} />
      }
    >
      <PolarBanner city={city} />
      <Text role="heading" variant="heading">
        {t('analysis.form.title')}
      </Text>
      <form.Field name="question">{(field) => <QuestionField {...bindField(field)} />}</form.Field>
      <form.Field name="selectedCategory">
        {(field) => (
          <CategoryField
            {...bindField(field)}
            label={t('analysis.form.category')}
            value={currentCategory}
            hint={describeCategory(currentCategory, field.state.value === null)}
          />
        )}
      </form.Field>
      <form.Field name="rangeDays">{(field) => <RangeField {...bindField(field)} />}</form.Field>
      <form.Field name="hoursOption">{(field) => <HoursField {...bindField(field)} />}</form.Field>
      {/* Editing an earlier analysis would overwrite an unsaved question. */}
      {!hasUnsavedQuestion && <AnalysisHistory />}
      <GuidanceNote />
    </Screen>
  );
}

function describeCategory(category: Category | null, isDetected: boolean): string | undefined {
  if (category === null) {
    return undefined;
  }
  const description = t(`analysis.form.categoryDescriptions.${category}`);
  return isDetected ? t('analysis.form.categoryDetected', { description }) : description;
}
