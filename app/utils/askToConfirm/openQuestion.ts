import {atom} from 'jotai';

export type Question = {title: string; message?: string; confirmLabel: string; cancelLabel?: string};

export const openQuestionAtom = atom<(Question & {answer: (isConfirmed: boolean) => void}) | null>(null);
