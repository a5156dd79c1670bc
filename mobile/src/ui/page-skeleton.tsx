import type { ReactNode } from 'react';
import { LoadingRegion } from './loading-region.tsx';
import { PageScreen } from './page-screen.tsx';
import { SkeletonLines } from './skeleton-lines.tsx';

export function PageSkeleton({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <PageScreen title={title} subtitle={subtitle}>
      <LoadingRegion>
        <SkeletonLines widths={['100%', '60%', '100%', '80%']} />
      </LoadingRegion>
    </PageScreen>
  );
}
