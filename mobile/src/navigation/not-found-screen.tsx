import SignpostIcon from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTexts } from '../i18n/texts.ts';
import { Outcome } from '../ui/outcome.tsx';
import { ScrollingScreen } from '../ui/screen.tsx';
import { navigationTexts } from './texts.ts';

export function NotFoundScreen(): ReactNode {
  const { t } = useTexts(navigationTexts);
  return (
    <ScrollingScreen>
      <Outcome
        icon={SignpostIcon}
        title={t('notFound')}
        message={t('notFoundHint')}
        action={{ label: t('browse'), href: '/' }}
      />
    </ScrollingScreen>
  );
}
