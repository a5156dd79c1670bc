import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Notice } from '../../ui/notice.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { guideTexts } from './texts.ts';

const STAGES = ['read', 'offer', 'sale', 'balance'] as const;

/** Sets the parts of `text` between asterisks in a heavier weight. */
function emphasizeTerms(text: string): ReactNode[] {
  return text.split('*').map((part, index) => (
    <Text key={index} weight={index % 2 === 1 ? 'semibold' : 'regular'}>
      {part}
    </Text>
  ));
}

export function GuideScreen(): ReactNode {
  const { t } = useTexts(guideTexts);
  return (
    <PageScreen title={t('title')}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View style={layoutStyles.row}>
            <Badge label={String(index + 1)} tone="tint" isLarge style={styles.number} />
            <Text role="heading" aria-level={2} variant="section" color="brand" style={layoutStyles.fill}>
              {t(stage)}
            </Text>
          </View>
          <Text>{emphasizeTerms(t(`${stage}Text`))}</Text>
        </View>
      ))}
      <Notice title={t('independent')} message={t('independentHint')} />
      <Button label={t('askExpert')} variant="outlined" href="/contact" />
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  number: { minWidth: 32, justifyContent: 'center' },
});
