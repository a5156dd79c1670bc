import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSearchQuery } from '../features/search/use-search.ts';
import { useTexts } from '../i18n/texts.ts';
import { Icon } from '../ui/icon.tsx';
import { useBreakpoints } from '../ui/layout.ts';
import { Text } from '../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { TABS } from './tabs.ts';
import { navigationTexts } from './texts.ts';

/** Above 200%, which only iOS offers, one word of a label is wider than its tab. */
const MAX_LABEL_SCALE = 2;

interface BottomBarProps {
  activeTabName: string | undefined;
  onTabPress: (name: string) => void;
}

export function BottomBar({ activeTabName, onTabPress }: BottomBarProps): ReactNode {
  const { t } = useTexts(navigationTexts);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useBreakpoints();
  const searchQuery = useSearchQuery();

  return (
    <View role="navigation">
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, href, icon, hasSearch }) => {
          const isActive = name === activeTabName;
          const color = isActive ? 'brand' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(name)}
              href={hasSearch ? href + searchQuery : href}
              aria-selected={isActive}
              onPress={() => onTabPress(name)}
              style={[styles.tab, hasLargeText && styles.contentSizedTab]}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon source={icon} size={22} color={color} />
              </View>
              <Text
                variant="caption"
                color={color}
                weight={isActive ? 'semibold' : 'medium'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, flexBasis: 0, maxWidth: 180, alignItems: 'center', gap: 2, paddingVertical: 6 },
  contentSizedTab: { flexBasis: 'auto', minWidth: '27%', maxWidth: 240 },
  label: { textAlign: 'center' },
  indicator: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  activeIndicator: { backgroundColor: colors.brandTint },
}));
