import type { Language } from '@aste/domain/language';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useDevice } from '../../device/use-device.ts';
import { saveLanguage } from '../../i18n/language.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { layoutStyles, MAX_DIALOG_WIDTH } from '../../ui/layout.ts';
import { Logo } from '../../ui/logo.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { CatalogueStatus } from '../search/catalogue-status.tsx';
import { personalTexts } from './texts.ts';

const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'it', label: 'Italiano' },
  { value: 'en', label: 'English' },
];

const CREDIT_LINKS = [
  { label: 'Istat', href: 'https://www.istat.it' },
  { label: 'GeoNames', href: 'https://www.geonames.org' },
  { label: 'CC BY 4.0', href: 'https://creativecommons.org/licenses/by/4.0/' },
];

export function PersonalScreen(): ReactNode {
  const { t, language } = useTexts(personalTexts);
  const styles = useStyles();
  const device = useDevice();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        <Section title={t('language')}>
          <View style={[styles.card, styles.languageCard]}>
            <RadioGroup
              label={t('language')}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={(value) => saveLanguage(device, value)}
            />
          </View>
        </Section>
        <Section title={t('about')}>
          <View style={styles.card}>
            <Logo />
            <Text>{t('independence')}</Text>
            <Text>{t('noticePrevails')}</Text>
            <CatalogueStatus />
          </View>
          <Text variant="label" weight="regular" color="muted">
            {t('credits')}
          </Text>
          <View style={[layoutStyles.wrappingRow, styles.links]}>
            {CREDIT_LINKS.map((link) => (
              <Button key={link.label} {...link} variant="text" trailingIcon={ExternalLinkIcon} />
            ))}
          </View>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { width: '100%', maxWidth: MAX_DIALOG_WIDTH, alignSelf: 'center', gap: SPACE.xl, padding: SPACE.lg },
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  languageCard: { padding: SPACE.xs },
  links: { columnGap: SPACE.xl, marginTop: -SPACE.md },
}));
