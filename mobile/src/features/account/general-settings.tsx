import { updateAccount } from '@aste/domain/api/account-settings';
import type { Language } from '@aste/domain/language';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import InfoIcon from 'lucide-react-native/icons/info';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { callApi } from '../../api/call-api.ts';
import { useDevice } from '../../device/use-device.ts';
import { saveLanguage } from '../../i18n/language.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useAccount } from '../../session/use-account.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Card } from '../../ui/card.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { Section } from '../../ui/section.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useToast } from '../../ui/toast.tsx';
import { accountTexts } from './texts.ts';

const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'it', label: 'Italiano' },
  { value: 'en', label: 'English' },
];

/** The settings and links that a visitor has too. */
export function GeneralSettings(): ReactNode {
  const { t, language } = useTexts(accountTexts);
  const device = useDevice();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const account = useAccount();

  async function changeLanguage(newLanguage: Language) {
    saveLanguage(device, newLanguage);
    if (!account) return;
    const { error } = await dispatch(callApi(updateAccount, { body: { language: newLanguage } }));
    // `t` still translates into the previous language.
    if (error) showToast(accountTexts.entries.mailLanguageUnchanged[newLanguage]);
  }

  return (
    <>
      <Section title={t('language')} isCompact>
        <Card style={styles.languages}>
          <RadioGroup
            label={t('language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => void changeLanguage(value)}
          />
        </Card>
      </Section>
      <Section title={t('help')} isCompact>
        <Card>
          <MenuRow label={t('askExpert')} icon={MessageCircleIcon} href="/contact" />
          <MenuRow label={t('guide')} icon={BookOpenIcon} href="/guide" />
          <MenuRow label={t('privacy')} icon={ShieldCheckIcon} href="/privacy" />
          <MenuRow label={t('about')} icon={InfoIcon} href="/about" />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ languages: { padding: SPACE.xs } });
