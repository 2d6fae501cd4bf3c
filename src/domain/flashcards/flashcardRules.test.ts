import { range } from 'es-toolkit';
import { buildQuiz } from './buildQuiz';
import { listExcerptParts } from './listExcerptParts';
import { getInitialSchedule, scheduleReview, type CardSchedule, type Grade } from './scheduleReview';

const TODAY = '2027-01-09';
const learnedCard: CardSchedule = { ease: 2.5, interval: 6, repetitions: 2, due: TODAY };

function reviewNewCard(grades: Grade[]) {
  return grades.reduce((schedule, grade) => scheduleReview(schedule, grade, TODAY), getInitialSchedule(TODAY));
}

describe('scheduleReview', () => {
  it('gives 15 days and an unchanged ease for grade 4 at interval 6 and ease 2.5', () => {
    expect(scheduleReview(learnedCard, 4, TODAY)).toEqual({
      ease: 2.5,
      interval: 15,
      repetitions: 3,
      due: '2027-01-24',
    });
  });

  it('starts with intervals of 1 and 6 days', () => {
    expect([reviewNewCard([5]).interval, reviewNewCard([5, 5]).interval]).toEqual([1, 6]);
  });

  it('multiplies by the ease from before the review', () => {
    expect(scheduleReview(learnedCard, 3, TODAY)).toMatchObject({ interval: 15, ease: 2.36 });
  });

  it.each<Grade>([0, 1, 2])('restarts the card for grade %i', grade => {
    expect(scheduleReview(learnedCard, grade, TODAY)).toMatchObject({ interval: 1, repetitions: 0 });
  });

  it.each<[Grade, number]>([
    [0, 1.7],
    [1, 1.96],
    [2, 2.18],
    [5, 2.6],
  ])('changes ease 2.5 for grade %i to %d', (grade, expectedEase) => {
    expect(scheduleReview(learnedCard, grade, TODAY).ease).toBe(expectedEase);
  });

  it('floors ease at 1.3', () => {
    expect(reviewNewCard([0, 0, 0]).ease).toBe(1.3);
  });

  it('ends at 14 days after grades 2, 1, 3, 4, 4, 4', () => {
    expect(reviewNewCard([2, 1, 3, 4, 4, 4]).interval).toBe(14);
  });

  it.each([
    [0, '2027-01-10'],
    [9_000_000, '2126-12-16'],
  ])('gives an imported interval of %i a valid future due day', (interval, expectedDue) => {
    expect(scheduleReview({ ...learnedCard, interval }, 4, TODAY).due).toBe(expectedDue);
  });
});

describe('buildQuiz', () => {
  const cards = range(30).map(index => ({ front: `Question ${index}`, back: `Answer ${index}` }));

  it('asks ten different questions', () => {
    expect(new Set(buildQuiz(cards).map(({ card }) => card)).size).toBe(10);
  });

  it('offers the correct answer among four different choices', () => {
    for (const { card, choices } of buildQuiz(cards)) {
      expect(new Set(choices).size).toBe(4);
      expect(choices).toContain(card.back);
    }
  });

  it('never offers a second correct answer as a distractor', () => {
    const synonyms = [
      { front: 'big', back: 'grande' },
      { front: 'Big', back: 'enorme' },
      { front: 'small', back: 'chico' },
    ];

    const question = buildQuiz(synonyms).find(({ card }) => card.back === 'grande');

    expect(question?.choices.sort()).toEqual(['chico', 'grande']);
  });

  it('leaves out a distractor whose length would give it away', () => {
    const essay = { front: 'Essay', back: 'A long answer. '.repeat(20) };

    const questions = buildQuiz([essay, ...cards]).filter(({ card }) => card !== essay);

    expect(questions.flatMap(({ choices }) => choices)).not.toContain(essay.back);
  });

  it('is empty when every card has the same answer', () => {
    expect(buildQuiz(cards.map(card => ({ ...card, back: 'Yes' })))).toEqual([]);
  });
});

describe('listExcerptParts', () => {
  it('separates inline and display formulas from the text', () => {
    const formulas = listExcerptParts('**Mass** $m$ gives:\n\n$$\nE = mc^2\n$$').filter(({ isMath }) => isMath);

    expect(formulas.map(({ text }) => text)).toEqual(['m', 'E = mc^2']);
  });

  it('replaces a formula of several rows', () => {
    expect(listExcerptParts('$\\begin{matrix}a\\\\b\\end{matrix}$')).toEqual([{ text: '[formula]', isMath: false }]);
  });
});
