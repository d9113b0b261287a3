import {getDefaultStore, useAtomValue} from 'jotai';
import type {FC} from 'react';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {answerOpenQuestion, openQuestionAtom} from '@/utils/askToConfirm/openQuestion';

export const QuestionSheet: FC = () => {
  const question = useAtomValue(openQuestionAtom, {store: getDefaultStore()});
  if (!question) return null;
  return (
    <Sheet title={question.title} onClose={() => answerOpenQuestion(false)}>
      {question.message !== undefined && <Typography className="pb-xs">{question.message}</Typography>}
      <FilledButton label={question.confirmLabel} onPress={() => answerOpenQuestion(true)} />
      <TextButton label={question.cancelLabel ?? 'Cancel'} onPress={() => answerOpenQuestion(false)} />
    </Sheet>
  );
};
