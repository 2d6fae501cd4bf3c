import nlp from 'compromise/two';
import { orderBy } from 'es-toolkit';
import { foldText } from './searchTerms';
import { stopWords } from './stopWords';

const conceptKinds = ['entity', 'topic', 'keyword'] as const;

/** An entity is a proper name, a topic is a noun phrase of two or three words, and a keyword is a common noun. */
export type ConceptKind = (typeof conceptKinds)[number];

export interface Concept {
  kind: ConceptKind;
  /** The folded singular form, which identifies the concept across pages. */
  key: string;
  label: string;
  mentionCount: number;
}

/** `compute('root')` adds `root` to inflected terms. */
type Term = ReturnType<typeof nlp>['docs'][number][number] & { root?: string };

const MAX_CONCEPTS_PER_KIND = 8;
const MAX_TOPIC_WORDS = 3;
const MAX_ENTITY_WORDS = 5;
const MIN_LABEL_LENGTH = 3;
const EXCLUDED_TAGS = ['Pronoun', 'Date', 'Duration', 'Value', 'Unit', 'Url', 'Email', 'HashTag', 'Honorific'];
const LATIN_WORD = /^[a-z][a-z\d]*(?:['’]s)?$/;
const POSSESSIVE_SUFFIX = /['’]s$/;
const genericWords = new Set(
  `anything example everything few first good great high kind large last little long lot low main new next nothing number
  old one part several small something thing time today way whole`.split(/\s+/),
);

function hasTag(term: Term | undefined, tag: string): boolean {
  return term?.tags?.has(tag) ?? false;
}

function isWordTerm(term: Term): boolean {
  const word = foldText(term.text);
  return LATIN_WORD.test(word) && !stopWords.has(word) && !EXCLUDED_TAGS.some(tag => hasTag(term, tag));
}

function isNameTerm(term: Term): boolean {
  return (hasTag(term, 'ProperNoun') || hasTag(term, 'Acronym')) && /^\p{Lu}/u.test(term.text) && isWordTerm(term);
}

function isPhraseTerm(term: Term): boolean {
  // A single letter is usually a variable in a formula.
  if (term.text.length === 1) return false;
  if (isNameTerm(term) || hasTag(term, 'Comparative') || genericWords.has(term.root ?? term.normal)) return false;
  return (hasTag(term, 'Noun') || hasTag(term, 'Adjective')) && isWordTerm(term);
}

/** Returns the runs of consecutive terms for which `isMember` holds. Punctuation or a possessive ends a run. */
function listTermRuns(terms: readonly Term[], isMember: (term: Term) => boolean): Term[][] {
  const runs: Term[][] = [];
  let openRun: Term[] | null = null;
  for (const term of terms) {
    if (!isMember(term)) openRun = null;
    else if (openRun) openRun.push(term);
    else runs.push((openRun = [term]));
    if (!/^[ -]$/.test(term.post) || hasTag(term, 'Possessive')) openRun = null;
  }
  return runs;
}

function buildConcept(kind: ConceptKind, terms: readonly Term[]): Concept {
  const lastIndex = terms.length - 1;
  const text = terms.map((term, index) => (index === lastIndex ? term.text : term.text + term.post)).join('');
  const label = (kind === 'entity' ? text : text.toLowerCase()).replace(POSSESSIVE_SUFFIX, '');
  const words = terms.map(term => (kind !== 'entity' && hasTag(term, 'Plural') && term.root) || term.text);
  return { kind, label, key: foldText(words.join(' ')).replace(POSSESSIVE_SUFFIX, ''), mentionCount: 1 };
}

/** Returns `run` from the start of the hyphenated word that it begins in, so "round-trip" never yields "trip". */
function extendToWordStart(run: Term[], terms: readonly Term[]): Term[] {
  const startIndex = terms.findIndex(term => term === run[0]);
  let wordIndex = startIndex;
  while (terms[wordIndex - 1]?.post === '-') wordIndex -= 1;
  return terms.slice(wordIndex, startIndex + run.length);
}

function listMentions(terms: readonly Term[], kind: ConceptKind): Term[][] {
  if (kind === 'entity') return listTermRuns(terms, isNameTerm).filter(run => run.length <= MAX_ENTITY_WORDS);
  if (kind === 'keyword') return terms.filter(term => hasTag(term, 'Noun') && isPhraseTerm(term)).map(term => [term]);
  return listTermRuns(terms, isPhraseTerm)
    .filter(run => run.length > 1 && hasTag(run.at(-1), 'Noun'))
    .map(run => extendToWordStart(run.slice(-MAX_TOPIC_WORDS), terms));
}

/** Returns the most mentioned entities, topics and keywords of English `text`. */
export function extractConcepts(text: string): Concept[] {
  const terms = nlp(text).compute('root').docs.flat();
  return conceptKinds.flatMap(kind => {
    const concepts = new Map<string, Concept>();
    for (const mention of listMentions(terms, kind)) {
      const concept = buildConcept(kind, mention);
      const knownConcept = concepts.get(concept.key);
      if (knownConcept) knownConcept.mentionCount += 1;
      else if (concept.label.length >= MIN_LABEL_LENGTH) concepts.set(concept.key, concept);
    }
    return orderBy([...concepts.values()], ['mentionCount'], ['desc']).slice(0, MAX_CONCEPTS_PER_KIND);
  });
}
