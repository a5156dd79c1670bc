import { Typography } from '@mui/material';
import type { ReactNode } from 'react';

export function Hint({ children }: { children: ReactNode }): ReactNode {
  return (
    <Typography variant="body2" color="textSecondary">
      {children}
    </Typography>
  );
}
