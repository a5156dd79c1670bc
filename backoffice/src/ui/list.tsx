import { Box, Card, Chip, Link, Stack, Typography } from '@mui/material';
import { ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { DataTable, Pagination, useListContext } from 'react-admin';
import { useController } from 'react-hook-form';
import { Link as RouterLink } from 'react-router-dom';
import { LoadError, LoadingBar } from './query-state.tsx';

interface ListContentProps {
  emptyText: string;
  children: ReactNode;
}

/** Shows `children` and the pagination of the enclosing list, or its loading, error or empty state. */
export function ListContent({ emptyText, children }: ListContentProps): ReactNode {
  const { isPending, error, total = 0, perPage } = useListContext();
  if (error) return <LoadError error={error} />;
  if (isPending) return <LoadingBar />;
  if (total === 0) {
    return (
      <Card role="status" sx={{ p: 8, textAlign: 'center', color: 'text.secondary' }}>
        <ListChecks />
        <Typography>{emptyText}</Typography>
      </Card>
    );
  }
  return (
    <>
      {children}
      {total > perPage && <Pagination rowsPerPageOptions={[]} />}
    </>
  );
}

export function ListTable({ emptyText, children }: ListContentProps): ReactNode {
  return (
    <ListContent emptyText={emptyText}>
      <Card tabIndex={0} sx={{ overflowX: 'auto', '& tr:last-child td': { border: 0 } }}>
        <DataTable bulkActionButtons={false} size="medium">
          {children}
        </DataTable>
      </Card>
    </ListContent>
  );
}

export function RecordLink({ to, children }: { to: string; children: ReactNode }): ReactNode {
  // The click must not also reach a table row, which would navigate a second time.
  return (
    <Link component={RouterLink} to={to} onClick={(event) => event.stopPropagation()}>
      {children}
    </Link>
  );
}

export function Excerpt({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box
      component="span"
      sx={{
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        WebkitLineClamp: 2,
        overflow: 'hidden',
        overflowWrap: 'anywhere',
      }}
    >
      {children}
    </Box>
  );
}

/** An input for the filter `name` inside a FilterLiveForm. The first choice is the server's default. */
export function FilterChips({ name, choices }: { name: string; choices: { id: string; name: string }[] }): ReactNode {
  const { field } = useController<Record<string, string>>({ name });
  return (
    <Stack direction="row" spacing={1} flexWrap="wrap">
      {choices.map((choice) => {
        const isSelected = choice.id === (field.value || choices[0]?.id);
        return (
          <Chip
            key={choice.id}
            label={choice.name}
            aria-pressed={isSelected}
            color={isSelected ? 'primary' : 'default'}
            variant={isSelected ? 'filled' : 'outlined'}
            onClick={() => field.onChange(choice.id)}
            sx={{ height: 40, px: 0.5, borderRadius: 5, fontSize: '0.875rem', fontWeight: 500 }}
          />
        );
      })}
    </Stack>
  );
}
