import { omit } from 'es-toolkit';
import { readEmbed, readSchedule, readTableRows, type BlockBody, type BlockContent } from '../blocks/blockContent';
import { bindPageLink } from '../inline/bindings';
import { getBlockText } from '../pages/pageText';
import { formatScheduleRange } from './scheduleEdits';

/** Returns the content of a structured block as inline text that keeps its information and its bindings. */
export function flattenContent(block: BlockBody): BlockContent {
  const { type, content } = block;
  const text = getBlockText(block);
  if (type === 'table') {
    return {
      ...omit(content, ['rows']),
      text: readTableRows(content)
        .map(row => row.join(' | '))
        .join('\n'),
    };
  }
  const schedule = type === 'schedule' && readSchedule(content);
  if (schedule) return { text: `${text} (${formatScheduleRange(schedule)})`.trim() };

  const { pageId, url } = readEmbed(content);
  if (type !== 'embed' || !pageId) return { text: `${text} ${url}`.trim() };
  const { source, links } = bindPageLink({}, { id: pageId, title: text });
  return { text: source, links };
}
