import { SORTS } from '@aste/domain/search';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { SortButton } from '../../ui/sort-button.tsx';
import { searchTexts } from './texts.ts';
import { useSearch } from './use-search.ts';

export function SortMenu(): ReactNode {
  const { t } = useTexts(searchTexts);
  const { sort, setSort } = useSearch();
  const options = SORTS.map((value) => ({ value, label: t(value) }));
  return <SortButton title={t('sortTitle')} options={options} value={sort} onChange={setSort} />;
}
