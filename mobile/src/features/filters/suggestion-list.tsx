import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Icon } from '../../ui/icon.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { filterTexts } from './texts.ts';

interface SuggestionListProps {
  icon: LucideIcon;
  suggestions: { title: string; detail?: string; onSelect: () => void }[];
}

export function SuggestionList({ icon, suggestions }: SuggestionListProps): ReactNode {
  const { t } = useTexts(filterTexts);
  const styles = useStyles();

  if (suggestions.length === 0) {
    return (
      <Text aria-live="polite" variant="label" weight="regular" color="muted">
        {t('noSuggestions')}
      </Text>
    );
  }
  return (
    <View style={styles.list}>
      {suggestions.map(({ title, detail, onSelect }) => {
        const label = joinFacts([title, detail]);
        return (
          <Touchable
            key={label}
            label={label}
            style={[layoutStyles.row, styles.suggestion]}
            onPress={() => {
              Keyboard.dismiss();
              onSelect();
            }}
          >
            <Icon source={icon} color="muted" />
            <View style={layoutStyles.fill}>
              <Text weight="medium">{title}</Text>
              {detail && (
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { paddingVertical: SPACE.xs, borderRadius: RADIUS.control, backgroundColor: colors.tile },
  suggestion: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.md, paddingVertical: 6 },
}));
