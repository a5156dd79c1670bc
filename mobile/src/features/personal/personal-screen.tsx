import { useLocalSearchParams, useRouter } from 'expo-router';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { useAccount } from '../../session/use-account.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE, TOUCH_TARGET } from '../../ui/theme.ts';
import { GeneralSettings } from '../account/general-settings.tsx';
import { FavouriteList } from '../favourites/favourite-list.tsx';
import { RequestList } from '../requests/request-list.tsx';
import { SavedSearchList } from '../saved-searches/saved-search-list.tsx';
import { SignInPrompt } from '../sign-in/sign-in-prompt.tsx';
import { personalTexts } from './texts.ts';

/** Keeps the title on one line, because it does not scroll away. */
const MAX_TITLE_SCALE = 1.3;
const SECTIONS = ['favourites', 'searches', 'requests'] as const;
const SECTION_LISTS = { favourites: FavouriteList, searches: SavedSearchList, requests: RequestList };

export function PersonalScreen(): ReactNode {
  const { t } = useTexts(personalTexts);
  const router = useRouter();
  const account = useAccount();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'favourites';
  const SectionList = SECTION_LISTS[section];

  return (
    <Screen>
      <View style={[layoutStyles.column, styles.header]}>
        <View style={[layoutStyles.row, styles.titleRow]}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={layoutStyles.fill}>
            {t('title')}
          </Text>
          {account && <IconButton label={t('account')} icon={SettingsIcon} href="/account" />}
        </View>
        {account && (
          <SegmentedControl
            label={t('title')}
            options={SECTIONS.map((value) => ({ value, label: t(value) }))}
            value={section}
            onChange={(value) => router.setParams({ section: value })}
          />
        )}
      </View>
      {account ? (
        <SectionList key={account.id} userId={account.id} />
      ) : (
        <ScrollView contentContainerStyle={[layoutStyles.column, layoutStyles.form]}>
          <View style={styles.prompt}>
            <SignInPrompt />
          </View>
          <GeneralSettings />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  titleRow: { minHeight: TOUCH_TARGET, marginRight: -SPACE.md },
  prompt: { marginTop: -SPACE.xxxl, marginBottom: -SPACE.xxl },
});
