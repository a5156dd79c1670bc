import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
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
  const styles = useStyles();
  return (
    <PageScreen title={t('title')}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View style={styles.number}>
            <Text variant="label" weight="bold" color="brand">
              {index + 1}
            </Text>
          </View>
          <View style={styles.body}>
            <Text role="heading" aria-level={2} variant="section" color="brand">
              {t(stage)}
            </Text>
            <Text>{emphasizeTerms(t(`${stage}Text`))}</Text>
          </View>
        </View>
      ))}
      <Notice title={t('independent')} message={t('independentHint')} />
      <Button label={t('askExpert')} variant="outlined" href="/contact" />
    </PageScreen>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  number: {
    minWidth: 28,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandTint,
  },
  body: { flex: 1, gap: SPACE.xs, paddingTop: 2 },
}));
