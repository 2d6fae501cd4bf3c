import { useState, type ReactElement } from 'react';
import { ListGroup, ShowMoreButton } from '../common';

const INITIAL_ROW_COUNT = 3;

/** Renders nothing without rows. */
export function GapGroup({ label, children: rows }: { label: string; children: ReactElement[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  return (
    <ListGroup label={label}>
      {isExpanded ? rows : rows.slice(0, INITIAL_ROW_COUNT)}
      {!isExpanded && rows.length > INITIAL_ROW_COUNT && <ShowMoreButton onPress={() => setIsExpanded(true)} />}
    </ListGroup>
  );
}
