import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { showErrorToast } from '../../hooks/core/toasts';
import { openPage } from '../../navigation/navigator';
import type { Workspace } from '../../services/workspace/Workspace';
import { Button, type ButtonProps } from '../common';

interface SaveAsPageButtonProps extends Pick<ButtonProps, 'variant' | 'disabled'> {
  /** Returns the id of the new page, which then opens. */
  createPage(workspace: Workspace): Promise<string>;
}

export function SaveAsPageButton({ createPage, ...buttonProps }: SaveAsPageButtonProps): ReactElement {
  const workspace = useWorkspace();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => openPage(await createPage(workspace)),
    onError: showErrorToast,
  });
  return <Button {...buttonProps} label="Save as page" isLoading={isPending} onPress={mutate} />;
}
