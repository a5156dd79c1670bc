import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { useFontScale } from '../../ui/font-scale.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE, TEXT_VARIANTS } from '../../ui/theme.ts';
import { propertyTexts } from './texts.ts';

const COLLAPSED_LINE_COUNT = 6;

export function Description({ text }: { text: string }): ReactNode {
  const { t } = useTexts(propertyTexts);
  const lineHeight = TEXT_VARIANTS.body.lineHeight * useFontScale();
  const [hasOverflow, setHasOverflow] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  // The first layout allows one extra line, so its height tells whether the text overflows.
  const maxLineCount = hasOverflow ? COLLAPSED_LINE_COUNT : COLLAPSED_LINE_COUNT + 1;

  return (
    <Section title={t('description')}>
      <Text
        accessibilityLanguage="it"
        numberOfLines={isExpanded ? undefined : maxLineCount}
        onLayout={({ nativeEvent }) => {
          if (Math.round(nativeEvent.layout.height / lineHeight) > COLLAPSED_LINE_COUNT) setHasOverflow(true);
        }}
      >
        {text}
      </Text>
      {hasOverflow && (
        <Button
          label={t(isExpanded ? 'readLess' : 'readMore')}
          variant="text"
          trailingIcon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginTop: -SPACE.lg, marginBottom: -SPACE.md },
});
