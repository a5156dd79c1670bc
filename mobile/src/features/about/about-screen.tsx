import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Logo } from '../../ui/logo.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { CatalogueStatus } from '../search/catalogue-status.tsx';
import { OperatorContact } from './operator-contact.tsx';
import { aboutTexts } from './texts.ts';

const CREDIT_LINKS = [
  { label: 'Istat', href: 'https://www.istat.it' },
  { label: 'GeoNames', href: 'https://www.geonames.org' },
  { label: 'CC BY 4.0', href: 'https://creativecommons.org/licenses/by/4.0/' },
];

export function AboutScreen(): ReactNode {
  const { t } = useTexts(aboutTexts);
  return (
    <PageScreen title={t('title')}>
      <Logo />
      <Text>{t('independence')}</Text>
      <Text>{t('noticePrevails')}</Text>
      <CatalogueStatus />
      <OperatorContact title={t('operator')} />
      <Section title={t('sources')} isCompact>
        <Text color="muted">{t('credits')}</Text>
        <View style={[layoutStyles.wrappingRow, styles.links]}>
          {CREDIT_LINKS.map((link) => (
            <Button key={link.label} {...link} variant="text" trailingIcon={ExternalLinkIcon} />
          ))}
        </View>
      </Section>
    </PageScreen>
  );
}

const styles = StyleSheet.create({ links: { columnGap: SPACE.xl, marginTop: -SPACE.md } });
