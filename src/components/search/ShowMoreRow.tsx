import type { ReactElement } from 'react';
import { Button } from '../common';

export function ShowMoreRow({ onPress }: { onPress(): void }): ReactElement {
  return <Button label="Show more" variant="plain" isCompact onPress={onPress} />;
}
