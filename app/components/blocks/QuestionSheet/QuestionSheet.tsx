import {getDefaultStore, useAtom} from 'jotai';
import type {FC} from 'react';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {openQuestionAtom} from '@/utils/askToConfirm/openQuestion';

export const QuestionSheet: FC = () => {
  const [question, setQuestion] = useAtom(openQuestionAtom, {store: getDefaultStore()});
  if (!question) return null;

  const answer = (isConfirmed: boolean): void => {
    setQuestion(null);
    question.answer(isConfirmed);
  };
  return (
    <Sheet title={question.title} onClose={() => answer(false)}>
      {question.message !== undefined && <Typography className="pb-xs">{question.message}</Typography>}
      <FilledButton label={question.confirmLabel} onPress={() => answer(true)} />
      <TextButton label={question.cancelLabel ?? 'Cancel'} onPress={() => answer(false)} />
    </Sheet>
  );
};
