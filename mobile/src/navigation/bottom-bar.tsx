import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSearchQuery } from '../features/search/use-search.ts';
import { useTexts } from '../i18n/texts.ts';
import { Icon } from '../ui/icon.tsx';
import { Text } from '../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { TABS } from './tabs.ts';
import { navigationTexts } from './texts.ts';

/** A larger label would be truncated on a narrow phone. */
const MAX_LABEL_SCALE = 1.2;

interface BottomBarProps {
  activeTabName: string | undefined;
  onTabPress: (name: string) => void;
}

export function BottomBar({ activeTabName, onTabPress }: BottomBarProps): ReactNode {
  const { t } = useTexts(navigationTexts);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon source={icon} size={22} color={color} />
              </View>
              <Text
                variant="caption"
                color={color}
                weight={isActive ? 'semibold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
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
  tab: { flex: 1, maxWidth: 180, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  activeIndicator: { backgroundColor: colors.brandTint },
}));
