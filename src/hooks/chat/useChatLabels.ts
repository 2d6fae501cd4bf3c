import type { ChatSettings } from '../../domain/chat/chatMessages';
import { getPageTitle } from '../../domain/pages/pageText';
import { usePage } from '../pages/usePageQueries';
import { useRole } from '../roles/useRoles';

interface ChatLabels {
  roleLabel: string | null;
  scopeLabel: string;
}

export function useChatLabels({ roleId, scopePageId, scopeTag }: ChatSettings): ChatLabels {
  const roleLabel = useRole(roleId)?.name ?? null;
  const { data: scopePage } = usePage(scopePageId ?? '');
  if (scopePageId !== null) return { roleLabel, scopeLabel: scopePage ? getPageTitle(scopePage) : 'One page' };
  return { roleLabel, scopeLabel: scopeTag === null ? 'All pages' : `#${scopeTag}` };
}
