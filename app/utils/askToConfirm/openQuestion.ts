import {atom, getDefaultStore} from 'jotai';

export type Question = {title: string; message?: string; confirmLabel: string; cancelLabel?: string};

export const openQuestionAtom = atom<(Question & {answer: (isConfirmed: boolean) => void}) | null>(null);

export function answerOpenQuestion(isConfirmed: boolean): void {
  const store = getDefaultStore();
  const question = store.get(openQuestionAtom);
  store.set(openQuestionAtom, null);
  question?.answer(isConfirmed);
}
