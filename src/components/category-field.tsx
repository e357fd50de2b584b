import type { ReactElement } from 'react';

import { CATEGORIES, type Category } from '../domain/timing/category';
import { t } from '../i18n/i18n';
import { ChipGroup } from '../ui/chip-group';
import { Field, type FieldProps } from '../ui/field';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: t(`astrology.categories.${value}`),
}));

interface CategoryFieldProps extends FieldProps {
  value: Category | null;
  onChange(category: Category): void;
}

export function CategoryField({
  value,
  onChange,
  ...fieldProps
}: CategoryFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipGroup<Category | null>
        label={fieldProps.label}
        options={CATEGORY_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
