import { Stack, Typography } from '@mui/material';
import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { Hint } from './hint.tsx';

const ZONE_STYLE = {
  position: 'relative',
  p: 4,
  border: '1.5px dashed',
  borderRadius: 1,
  color: 'primary.main',
  textAlign: 'center',
  '&:hover, &:focus-within': { bgcolor: 'primary.light', borderStyle: 'solid' },
  // A file input takes drops natively, so it covers the whole zone.
  '& input': { position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' },
};

interface DropZoneProps {
  label: string;
  hint: string;
  accept: string;
  multiple?: boolean;
  onFiles: (files: File[]) => void;
}

export function DropZone({ label, hint, onFiles, ...inputProps }: DropZoneProps): ReactNode {
  return (
    <Stack component="label" alignItems="center" spacing={0.5} sx={ZONE_STYLE}>
      <Upload />
      <Typography fontWeight={600}>{label}</Typography>
      <Hint>{hint}</Hint>
      <input
        {...inputProps}
        type="file"
        onChange={({ target }) => {
          onFiles([...(target.files ?? [])]);
          target.value = '';
        }}
      />
    </Stack>
  );
}
