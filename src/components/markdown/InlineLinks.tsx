import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { UserFacingError } from '../../domain/errors';
import type { PageLinkSpan, UrlSpan } from '../../domain/inline/parseInline';
import { getPageTitle } from '../../domain/pages/pageText';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { usePage } from '../../hooks/pages/usePageQueries';
import { openPage } from '../../navigation/navigator';
import { findHeadingBlockId, findPageByTitle } from '../../storage/pages/linkedPageRepository';

interface PageLinkProps {
  span: PageLinkSpan;
  /** Without it, a link that has no binding opens the page of that title. */
  onPressMissingLink?(target: string): void;
}

function LinkText({ text, isMissing, onPress }: { text: string; isMissing?: boolean; onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Text role="link" onPress={onPress} style={[styles.link, isMissing && styles.missing]}>
      {text}
    </Text>
  );
}

export function UrlLink({ span }: { span: UrlSpan }): ReactElement {
  const openUrl = useOpenUrl();
  return <LinkText text={span.text} onPress={() => openUrl(span.url)} />;
}

export function UnboundPageLink({ span: { text, target }, onPressMissingLink }: PageLinkProps): ReactElement {
  const runOperation = useRunOperation();

  function openByTitle(): void {
    runOperation(async ({ database }) => {
      const page = await findPageByTitle(database, target);
      if (!page) throw new UserFacingError(`There’s no page called “${target}”.`);
      openPage(page.id);
    });
  }

  if (!onPressMissingLink) return <LinkText text={text} onPress={openByTitle} />;
  return <LinkText text={text} isMissing onPress={() => onPressMissingLink(target)} />;
}

/** Shows the current title of the linked page. A purged page is a missing target again. */
export function BoundPageLink({ pageId, span, onPressMissingLink }: PageLinkProps & { pageId: string }): ReactElement {
  const { data: page } = usePage(pageId);
  const runOperation = useRunOperation();

  function openTarget(): void {
    runOperation(async ({ database }) =>
      openPage(pageId, span.heading ? await findHeadingBlockId(database, pageId, span.heading) : undefined),
    );
  }

  if (page === null) return <UnboundPageLink span={span} onPressMissingLink={onPressMissingLink} />;
  const title = page ? getPageTitle(page) : span.target;
  const text = span.label ?? (span.heading ? `${title} › ${span.heading}` : title);
  return <LinkText text={text} onPress={openTarget} />;
}

const useStyles = createThemedStyles(colors => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
  missing: { color: colors.textSecondary, textDecorationStyle: 'dashed' },
}));
