import { exportFavourites } from '@aste/domain/api/favourites';
import DownloadIcon from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { api, buildRequest } from '../../api/api.ts';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { useToast } from '../../ui/toast.tsx';
import { watchingTexts } from './texts.ts';

const { useExportFavouritesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    exportFavourites: build.mutation<string, void>({
      query: () => buildRequest(exportFavourites, {}),
      // Decoding a response drops the byte order mark, which Excel needs to read the file as UTF-8.
      transformResponse: (csv: string) => csv.replace(/^\ufeff?/, '\ufeff'),
    }),
  }),
});

export function ExportButton(): ReactNode {
  const { t } = useTexts(watchingTexts);
  const { saveFile } = useDevice();
  const showToast = useToast();
  const [fetchCsv, { isLoading }] = useExportFavouritesMutation();

  async function exportFile() {
    try {
      await saveFile({ name: 'aste.csv', mimeType: 'text/csv', content: await fetchCsv().unwrap() });
    } catch {
      showToast(t('exportFailed'));
    }
  }

  return (
    <Button
      label={t('exportCsv')}
      variant="outlined"
      icon={DownloadIcon}
      isBusy={isLoading}
      onPress={() => void exportFile()}
    />
  );
}
