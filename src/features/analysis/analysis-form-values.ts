import type { FieldErrors } from '../../components/form';
import type { SavedAnalysis } from '../../database/analyses';
import { MAXIMUM_QUESTION_LENGTH } from '../../database/limits';
import type { AnalysisRangeDays } from '../../domain/timing/analysis';
import type { Category } from '../../domain/timing/category';
import { detectCategory } from '../../domain/timing/category-keywords';
import type { HoursOption } from '../../domain/timing/hour-range';
import { t } from '../../i18n/i18n';

export interface AnalysisFormValues {
  question: string;
  /** Null until the user selects a category. */
  selectedCategory: Category | null;
  rangeDays: AnalysisRangeDays;
  hoursOption: HoursOption;
}

export function createAnalysisFormValues(analysis: SavedAnalysis | null): AnalysisFormValues {
  if (analysis === null) {
    return { question: '', selectedCategory: null, rangeDays: 7, hoursOption: 'active' };
  }
  const { question, category, rangeDays, hoursOption } = analysis;
  return { question, selectedCategory: category, rangeDays, hoursOption };
}

/** Returns the user's selection, otherwise the category of the question's keywords. */
export function resolveCategory({
  selectedCategory,
  question,
}: AnalysisFormValues): Category | null {
  return selectedCategory ?? detectCategory(question);
}

export function validateAnalysisForm(values: AnalysisFormValues): FieldErrors<AnalysisFormValues> {
  const { length } = values.question.trim();
  if (length === 0) {
    return { question: t('analysis.form.questionEmpty') };
  }
  if (length > MAXIMUM_QUESTION_LENGTH) {
    return {
      question: t('analysis.form.questionTooLong', { length, maximum: MAXIMUM_QUESTION_LENGTH }),
    };
  }
  return resolveCategory(values) ? {} : { selectedCategory: t('analysis.form.categoryMissing') };
}
