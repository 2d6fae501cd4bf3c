import { memo, type ReactElement, type ReactNode } from 'react';
import { typography } from '../../constants/theme';
import type { CardText } from '../../domain/flashcards/cardFields';
import { listExcerptParts } from '../../domain/flashcards/listExcerptParts';
import { ListRow, type ListRowProps } from '../common';
import { InlineMath } from '../markdown/MathView';

/** These match the title and the subtitle of a `ListRow`. */
const mathProps = {
  front: { fontSize: typography.rowTitle.fontSize, color: 'text' },
  back: { fontSize: typography.caption.fontSize, color: 'textSecondary' },
} as const;

const Excerpt = memo(({ side, markdown }: { side: keyof CardText; markdown: string }): ReactNode =>
  listExcerptParts(markdown).map(({ text, isMath }, index) =>
    isMath ? <InlineMath key={index} tex={text} {...mathProps[side]} /> : text,
  ),
);

/** A row with the start of both sides of `card`. */
export function CardRow({
  card,
  ...rowProps
}: { card: CardText } & Omit<ListRowProps, 'title' | 'subtitle'>): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={<Excerpt side="front" markdown={card.front} />}
      subtitle={card.back !== '' && <Excerpt side="back" markdown={card.back} />}
    />
  );
}
