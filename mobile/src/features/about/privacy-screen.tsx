import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { OperatorContact } from './operator-contact.tsx';
import { privacyTexts } from './privacy-texts.ts';

const TOPICS = ['data', 'purposes', 'recipients', 'retention', 'device', 'rights'] as const;

export function PrivacyNotice(): ReactNode {
  const { t } = useTexts(privacyTexts);
  return (
    <View style={styles.notice}>
      <Text>{t('summary')}</Text>
      <OperatorContact title={t('controller')} />
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(topic)} isCompact>
          <Text color="muted">{t(`${topic}Text`)}</Text>
        </Section>
      ))}
    </View>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTexts(privacyTexts);
  return (
    <PageScreen title={t('title')}>
      <PrivacyNotice />
      <Button label={t('manageData')} href="/account" variant="outlined" />
    </PageScreen>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACE.xl } });
