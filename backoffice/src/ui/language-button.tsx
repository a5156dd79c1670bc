import type { Language } from '@aste/domain/language';
import { Button } from '@mui/material';
import { Languages } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useLocaleState } from 'react-admin';
import { useI18n } from '../i18n/use-i18n.ts';

export function LanguageButton({ onChange }: { onChange?: (language: Language) => void }): ReactNode {
  const { language } = useI18n();
  const [, setLocale] = useLocaleState();
  const otherLanguage = language === 'it' ? 'en' : 'it';
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  function switchLanguage(): void {
    setLocale(otherLanguage);
    onChange?.(otherLanguage);
  }

  return (
    <Button size="small" lang={otherLanguage} startIcon={<Languages />} onClick={switchLanguage}>
      {{ it: 'Italiano', en: 'English' }[otherLanguage]}
    </Button>
  );
}
