import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchBar } from '../features/search/search-bar.tsx';
import { useTexts } from '../i18n/texts.ts';
import { Icon } from '../ui/icon.tsx';
import { layoutStyles } from '../ui/layout.ts';
import { Logo } from '../ui/logo.tsx';
import { Text } from '../ui/text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { TABS, type TabBarProps } from './tabs.ts';
import { navigationTexts } from './texts.ts';

export function TopBar({ activeTabName, onTabPress }: TabBarProps): ReactNode {
  const { t } = useTexts(navigationTexts);
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="banner" style={[styles.bar, { paddingTop: insets.top + SPACE.md }]}>
      <View style={styles.logo}>
        <Logo />
      </View>
      <View style={styles.search}>
        <SearchBar />
      </View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, href, icon }) => {
          const isActive = name === activeTabName;
          const color = isActive ? 'brand' : 'ink';
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(name)}
              href={href}
              aria-selected={isActive}
              onPress={() => onTabPress(name)}
              style={[layoutStyles.row, styles.tab, isActive && styles.activeTab]}
            >
              <Icon source={icon} size={18} color={color} />
              <Text variant="label" color={color}>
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
    alignItems: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.xl,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  logo: { flex: 1, alignItems: 'flex-start' },
  search: { width: 480 },
  tabs: { flex: 1, minWidth: 380, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  tab: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill },
  activeTab: { backgroundColor: colors.brandTint },
}));
