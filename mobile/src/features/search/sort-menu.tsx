import { SORTS } from '@aste/domain/search';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { searchTexts } from './texts.ts';
import { useSearch } from './use-search.ts';

export function SortMenu(): ReactNode {
  const { t } = useTexts(searchTexts);
  const { sort, setSort } = useSearch();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label={t(sort)}
        spokenLabel={t('sortedBy', { sort: t(sort) })}
        variant="text"
        icon={ArrowUpDownIcon}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('sortTitle')} onClose={() => setIsOpen(false)}>
          <RadioGroup
            label={t('sortTitle')}
            options={SORTS.map((value) => ({ value, label: t(value) }))}
            value={sort}
            onChange={(value) => {
              setSort(value);
              setIsOpen(false);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
