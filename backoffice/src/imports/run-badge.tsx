import type { ImportRun } from '@aste/domain/api/staff/import-runs';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { Badge } from '../ui/badge.tsx';

const TONES = { succeeded: 'success', failed: 'error', no_file: 'warning' } as const;

export function RunBadge({ run: { status } }: { run: ImportRun }): ReactNode {
  return <Badge tone={TONES[status]}>{useI18n().translate(`imports.${status}`)}</Badge>;
}
