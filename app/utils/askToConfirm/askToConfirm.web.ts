import {getDefaultStore} from 'jotai';
import {openQuestionAtom, type Question} from './openQuestion';

/** Alert does nothing on the web, so QuestionSheet asks. */
export const askToConfirm = (question: Question): Promise<boolean> =>
  new Promise((answer) => getDefaultStore().set(openQuestionAtom, {...question, answer}));
