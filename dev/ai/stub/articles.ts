import { escape, sortBy } from 'es-toolkit';
import articles from '../../../server/dev/webstub/articles.json';
import { countSharedKeywords } from '../answers/sentences';

const MAX_RESULT_COUNT = 3;

/** Searches the same articles as the server's search stub. */
export function searchArticles(instruction: string, origin: string): { url: string; title: string; text: string }[] {
  const query = instruction.slice(instruction.indexOf('\n') + 1);
  const results = articles.map(({ slug, title, paragraphs }) => ({
    url: `${origin}/articles/${slug}`,
    title,
    text: `${paragraphs[0]} `,
    rank: -countSharedKeywords([title, ...paragraphs].join(' '), query),
  }));
  return sortBy(results, ['rank'])
    .filter(({ rank }) => rank < 0)
    .slice(0, MAX_RESULT_COUNT);
}

export function renderArticle(path: string): string | undefined {
  const article = articles.find(({ slug }) => path === `/articles/${slug}`);
  if (!article) return undefined;
  const paragraphs = article.paragraphs.map(paragraph => `<p>${escape(paragraph)}</p>`).join('');
  return `<!doctype html><title>${escape(article.title)}</title><article>${paragraphs}</article>`;
}
