import { Box, Button, Stack } from '@mui/material';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { downloadFile } from '../ui/download-file.ts';
import { Notice } from '../ui/notice.tsx';

export function RecoveryCodes({ codes }: { codes: string[] }): ReactNode {
  const { translate } = useI18n();
  return (
    <>
      <Notice tone="primary">{translate('access.recoveryHint')}</Notice>
      <Box component="ul" sx={{ m: 0, p: 0, listStyle: 'none', textAlign: 'center', font: '0.875rem/2 monospace' }}>
        {codes.map((code) => (
          <li key={code}>{code}</li>
        ))}
      </Box>
      <Stack direction="row" spacing={1} justifyContent="end" flexWrap="wrap">
        <Button startIcon={<Download />} onClick={() => downloadFile('aste-recovery-codes.txt', codes.join('\n'))}>
          {translate('common.download')}
        </Button>
        <Button variant="contained" href={import.meta.env.BASE_URL}>
          {translate('access.codesSaved')}
        </Button>
      </Stack>
    </>
  );
}
