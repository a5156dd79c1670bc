import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useGoBack } from '../../navigation/use-go-back.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Logo } from '../../ui/logo.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, SPACE } from '../../ui/theme.ts';
import { HeartButton } from '../favourites/heart-button.tsx';
import { formatTown } from '../lot/lot-format.ts';
import { ShareButton } from './share-button.tsx';

export function PropertyHeader({ lot, isOverPhoto }: { lot?: PropertySummary; isOverPhoto?: boolean }): ReactNode {
  const { t, language } = useTexts(commonTexts);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isDesktop, hasLargeText } = useBreakpoints();
  const goBack = useGoBack();
  const buttonVariant = isOverPhoto ? 'disc' : 'plain';

  return (
    <View style={[styles.header, !isOverPhoto && styles.opaqueHeader]}>
      {/* The status bar keeps an opaque background, because a photo can have any colour. */}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <View style={[layoutStyles.page, styles.bar]}>
        <IconButton label={t('back')} icon={ChevronLeftIcon} variant={buttonVariant} onPress={goBack} />
        {isDesktop && (
          <View style={styles.logo}>
            <Logo />
          </View>
        )}
        {lot && !isOverPhoto && !isDesktop && !hasLargeText && (
          <View style={layoutStyles.fill}>
            <Text weight="semibold" numberOfLines={1}>
              {lot.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {joinFacts([formatEuro(lot.starting_price_eur, language), formatTown(lot)])}
            </Text>
          </View>
        )}
        {lot && (
          <View style={styles.actions}>
            <ShareButton lot={lot} variant={buttonVariant} />
            <HeartButton lot={lot} variant={buttonVariant} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { pointerEvents: 'box-none' },
  opaqueHeader: {
    pointerEvents: 'auto',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  statusBarBackground: { backgroundColor: colors.surface },
  logo: { marginLeft: SPACE.sm, marginRight: 'auto' },
  actions: { flexDirection: 'row' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.sm,
    pointerEvents: 'box-none',
  },
}));
