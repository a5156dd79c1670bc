import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';

/** Presents the skeletons inside it to screen readers as one progress indicator. */
export function LoadingRegion(props: ViewProps): ReactNode {
  const { t } = useTexts(commonTexts);
  return <View accessible role="progressbar" aria-label={t('loading')} {...props} />;
}
