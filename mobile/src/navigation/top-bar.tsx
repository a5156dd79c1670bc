import { useGlobalSearchParams, usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BellIcon from 'lucide-react-native/icons/bell';
import HeartIcon from 'lucide-react-native/icons/heart';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchBar } from '../features/search/search-bar.tsx';
import { LIST_PANE_PERCENT } from '../features/search/use-list-layout.ts';
import { useSearchQuery } from '../features/search/use-search.ts';
import { useTexts } from '../i18n/texts.ts';
import { useAccount } from '../session/use-account.ts';
import { Icon } from '../ui/icon.tsx';
import { layoutStyles } from '../ui/layout.ts';
import { Logo } from '../ui/logo.tsx';
import { Text } from '../ui/text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { navigationTexts } from './texts.ts';

interface BarLinkProps {
  label: string;
  href: string;
  icon: LucideIcon;
  isActive?: boolean;
}

function BarLink({ label, href, icon, isActive }: BarLinkProps) {
  const styles = useStyles();
  const color = isActive ? 'brand' : 'ink';
  return (
    <Touchable
      label={label}
      href={href}
      aria-current={isActive ? 'page' : undefined}
      style={[layoutStyles.row, styles.link, isActive && styles.activeLink]}
    >
      <Icon source={icon} size={18} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A visitor has no account page, and finds sign-in and the settings in the personal area. */
function AccountLink() {
  const { t } = useTexts(navigationTexts);
  const styles = useStyles();
  const account = useAccount();
  return (
    <Touchable
      label={t(account ? 'account' : 'personal')}
      href={account ? '/account' : '/personal'}
      style={styles.account}
    >
      <View aria-hidden style={styles.avatar}>
        {account ? (
          <Text weight="semibold" color="brand" maxFontSizeMultiplier={1}>
            {account.email.charAt(0).toUpperCase()}
          </Text>
        ) : (
          <Icon source={UserRoundIcon} color="brand" />
        )}
      </View>
    </Touchable>
  );
}

export function TopBar(): ReactNode {
  const { t } = useTexts(navigationTexts);
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const searchHref = `/${useSearchQuery()}`;
  const isPersonalArea = usePathname() === '/personal';
  const { section = 'favourites' } = useGlobalSearchParams<{ section?: string }>();

  function renderSectionLink(name: 'favourites' | 'searches', icon: LucideIcon) {
    const isActive = isPersonalArea && section === name;
    return <BarLink label={t(name)} href={`/personal?section=${name}`} icon={icon} isActive={isActive} />;
  }

  return (
    <View role="banner" style={[styles.bar, { paddingTop: top + SPACE.md, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.start}>
        <Touchable label={t('home')} href={searchHref} style={styles.logo}>
          <Logo />
        </Touchable>
        <View style={styles.search}>
          <SearchBar />
        </View>
      </View>
      <View role="navigation" style={styles.links}>
        {renderSectionLink('favourites', HeartIcon)}
        {renderSectionLink('searches', BellIcon)}
        <BarLink label={t('askExpert')} href="/contact" icon={MessageCircleIcon} />
        <AccountLink />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // With large text the links wrap to a second row.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  start: {
    flexGrow: 1,
    flexBasis: 520,
    maxWidth: `${LIST_PANE_PERCENT}%`,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.xl,
  },
  logo: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.control },
  search: { flex: 1, maxWidth: 492 },
  links: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginLeft: 'auto',
    paddingRight: 20,
  },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.md, borderRadius: RADIUS.pill },
  activeLink: { backgroundColor: colors.brandTint },
  account: { marginLeft: SPACE.sm, padding: SPACE.xs, borderRadius: RADIUS.pill },
  avatar: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandTint,
  },
}));
