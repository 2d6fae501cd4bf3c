import { useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { ListPaneContext, type ListPane } from '../../context/ListPaneContext';
import { BackButton, IconButton } from '../common';

function PaneButton({ isDetailExpanded, setIsDetailExpanded }: ListPane): ReactElement {
  const { key } = useRoute();
  const isFirstDetail = useNavigationState(state => state.routes[1]?.key === key);
  if (!isFirstDetail) return <BackButton />;
  return (
    <IconButton
      icon={isDetailExpanded ? 'arrow-collapse' : 'arrow-expand'}
      label={isDetailExpanded ? 'Show the list' : 'Hide the list'}
      size={22}
      onPress={() => setIsDetailExpanded(!isDetailExpanded)}
    />
  );
}

/** Beside a list, the first detail screen has nothing to go back to, so this button hides or shows the list. */
export function DetailLeadingButton(): ReactElement {
  const listPane = useContext(ListPaneContext);
  return listPane ? <PaneButton {...listPane} /> : <BackButton />;
}
