import { skipToken } from '@reduxjs/toolkit/query/react';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import PointerIcon from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useResultCountQuery } from '../search/search-api.ts';
import { useSearch } from '../search/use-search.ts';
import { MapNotice } from './map-notice.tsx';
import { mapTexts } from './texts.ts';
import type { Drawing } from './use-drawing.ts';

export function DrawingBar({ drawing }: { drawing: Drawing }): ReactNode {
  const { t } = useTexts(mapTexts);
  const { t: tCommon } = useTexts(commonTexts);
  const styles = useStyles();
  const { hasLargeText } = useBreakpoints();
  const { search } = useSearch();
  const { points, isValid, error } = drawing;
  const countQuery = useResultCountQuery(isValid ? { ...search, polygon: points } : skipToken);
  const count = isValid && !countQuery.isError ? countQuery.data : undefined;
  const progress = points.length === 0 ? t('drawArea') : t('pointCount', { count: points.length });
  const title = count === undefined ? progress : t('areaCount', { count });
  useAnnouncement(title);

  return (
    <>
      <View style={[layoutStyles.wrappingRow, styles.bar]}>
        <Text weight="semibold" aria-live="polite" style={[styles.title, hasLargeText && styles.fullRowTitle]}>
          {title}
        </Text>
        <Button
          label={tCommon('clear')}
          variant="outlined"
          isCompact
          disabled={points.length === 0}
          onPress={drawing.clear}
        />
        <Button label={tCommon('done')} isCompact onPress={drawing.submit} />
      </View>
      {error && <MapNotice tone="error" icon={CircleAlertIcon} message={t(error)} />}
      {!error && !isValid && <MapNotice icon={PointerIcon} message={t('drawingHint')} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    ...FLOATING_SHADOW,
    justifyContent: 'flex-end',
    padding: 6,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  title: { flexGrow: 1, flexBasis: 80 },
  fullRowTitle: { flexBasis: '100%' },
}));
