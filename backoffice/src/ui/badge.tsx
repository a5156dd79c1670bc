import { Chip } from '@mui/material';
import type { ReactNode } from 'react';

export type Tone = 'primary' | 'success' | 'warning' | 'error';

/** Without a `tone`, the badge is grey. */
export function Badge({ tone, children }: { tone?: Tone; children: ReactNode }): ReactNode {
  const colors = tone ? { color: `${tone}.main`, bgcolor: `${tone}.light` } : { color: 'text.secondary' };
  return <Chip size="small" component="span" label={children} sx={{ fontWeight: 600, ...colors }} />;
}
