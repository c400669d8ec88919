import type { ReactElement } from 'react';

import { ErrorState } from '../../ui/empty-state';
import { RowSkeletons } from '../departure-row';
import { Panel, PanelNote, PanelState } from '../panel-layout';

interface MissingPanelProps {
  title: string;
  /** Shown once `source` has loaded without the selected item. */
  message: string;
  source: { isLoading: boolean; error: unknown; retry(): void };
}

/** Stands in for a panel whose item is loading, failed to load or no longer exists. */
export function MissingPanel({ title, message, source }: MissingPanelProps): ReactElement {
  function renderContent(): ReactElement {
    if (source.isLoading) return <RowSkeletons label={`Loading ${title}`} count={3} />;
    if (!source.error) return <PanelNote>{message}</PanelNote>;
    return (
      <PanelState>
        <ErrorState title="That didn’t load" error={source.error} onRetry={source.retry} />
      </PanelState>
    );
  }
  return <Panel title={title}>{renderContent()}</Panel>;
}
