import type { ReactElement } from 'react';
import { Button } from './Button';

export function ShowMoreButton({ label = 'Show more', onPress }: { label?: string; onPress(): void }): ReactElement {
  return <Button label={label} variant="plain" isCompact onPress={onPress} />;
}
