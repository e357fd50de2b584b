import { atom, useAtom } from 'jotai';
import { memo, type ReactElement } from 'react';

import { CATEGORIES, type Category } from '../../domain/timing/category';
import { t } from '../../i18n/i18n';
import { ChipGroup } from '../../ui/chip-group';

const CATEGORY_OPTIONS = [
  { value: null, label: t('day.noCategory') },
  ...CATEGORIES.map((value) => ({ value, label: t(`astrology.categories.${value}`) })),
];

/** The category for which Day scores its horas. */
export const categoryAtom = atom<Category | null>(null);

export const CategoryChips = memo(function CategoryChips(): ReactElement {
  const [category, setCategory] = useAtom(categoryAtom);
  return (
    <ChipGroup
      isScrollable
      label={t('day.categoryLabel')}
      options={CATEGORY_OPTIONS}
      value={category}
      onChange={setCategory}
    />
  );
});
