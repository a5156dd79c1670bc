import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorTextKey, type QueryError } from '../api/api-error.ts';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';
import { Button } from './button.tsx';
import { FieldError } from './field-error.tsx';
import { layoutStyles } from './layout.ts';
import { SPACE } from './theme.ts';

/** Reports a failed request beside content that stays usable. */
export function RetryRow({ error, onRetry }: { error: QueryError; onRetry: () => void }): ReactNode {
  const { t } = useTexts(commonTexts);
  return (
    <View style={[layoutStyles.wrappingRow, styles.row]}>
      <View style={styles.message}>
        <FieldError message={t(getErrorTextKey(error))} />
      </View>
      <Button label={t('retry')} variant="outlined" isCompact onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm, rowGap: SPACE.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
