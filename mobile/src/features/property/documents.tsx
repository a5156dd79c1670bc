import { DOCUMENT_LABELS } from '@aste/domain/labels';
import type { Property } from '@aste/domain/property';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles, useGridCellStyle } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { propertyTexts } from './texts.ts';

export function Documents({ property: { documents, official_url } }: { property: Property }): ReactNode {
  const { t, language } = useTexts(propertyTexts);
  const cellStyle = useGridCellStyle();
  const styles = useStyles();

  return (
    <Section title={t('documents')}>
      {documents.length === 0 ? (
        <Text variant="label" weight="regular" color="muted">
          {t('noDocuments')}
        </Text>
      ) : (
        <View style={layoutStyles.grid}>
          {documents.map(({ kind, url }, index) => (
            <Touchable
              key={index}
              label={DOCUMENT_LABELS[kind][language]}
              href={url}
              style={[cellStyle, layoutStyles.row, styles.document]}
            >
              <Icon source={FileTextIcon} color="brand" />
              <Text variant="label" style={layoutStyles.fill}>
                {DOCUMENT_LABELS[kind][language]}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {official_url && (
        <Touchable
          label={t('officialListing')}
          isNamedByContent
          accessibilityHint={t('officialListingHint')}
          href={official_url}
          style={styles.officialLink}
        >
          <Icon source={LandmarkIcon} color="brand" />
          <View style={layoutStyles.fill}>
            <Text weight="semibold">{t('officialListing')}</Text>
            <Text variant="label" weight="regular" color="muted">
              {t('officialListingHint')}
            </Text>
          </View>
          <Icon source={ExternalLinkIcon} size={18} color="brand" />
        </Touchable>
      )}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  document: {
    minHeight: TOUCH_TARGET,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.control,
  },
  officialLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.brandTint,
  },
}));
