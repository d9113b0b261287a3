import {pokerFormSchema} from '@journal/core/entries/entryFormSchemas';
import {type Deal, possibleStreets, type Street, streetFor} from '@journal/core/poker/dealCards';
import {OUTCOMES, STREETS} from '@journal/core/poker/pokerHandSchema';
import {POKER_LABELS} from '@journal/core/poker/pokerText';
import {selectionAsync} from 'expo-haptics';
import type {FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ChoiceChips} from '@/components/blocks/ChoiceChips/ChoiceChips';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FieldRow} from '@/components/blocks/FieldRow/FieldRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextField} from '@/components/blocks/TextField/TextField';
import {EntryForm} from '../EntryForm/EntryForm';
import {useEntryForm} from '../EntryForm/useEntryForm';
import {DealtCards} from './components/DealtCards';
import {DeckPicker} from './components/DeckPicker';

type Fields = Deal & {streets: Street; outcome?: string; amount: string};

const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({value, label: POKER_LABELS[value]}));

export const PokerFormScreen: FC = () => {
  const form = useEntryForm<Fields>(pokerFormSchema, {hole: [], board: [], streets: 'preflop', amount: ''});
  const {values, change, fieldErrors} = form;
  const streetOptions = STREETS.map((value) => ({value, label: POKER_LABELS[value], disabled: !possibleStreets(values.board).includes(value)}));

  const changeDeal = (deal: Deal): void => {
    void selectionAsync();
    change({...deal, streets: streetFor(deal.board, values)});
  };
  return (
    <EntryForm type="poker" form={form}>
      <Card>
        <DealtCards deal={values} onChange={changeDeal} />
        <ErrorText message={fieldErrors.hole ?? fieldErrors.board} />
        <DeckPicker deal={values} onChange={changeDeal} />
      </Card>
      <RowGroup>
        <FieldRow label="Street reached" isStacked error={fieldErrors.streets}>
          <ChoiceChips label="Street reached" options={streetOptions} value={values.streets} onChange={(streets) => change({streets})} />
        </FieldRow>
        <FieldRow label="Outcome" isStacked error={fieldErrors.outcome}>
          <ChoiceChips label="Outcome" options={OUTCOME_OPTIONS} value={values.outcome} onChange={(outcome) => change({outcome})} />
        </FieldRow>
        <TextField
          label="Amount"
          placeholder="Optional"
          inputMode="decimal"
          returnKeyType="done"
          value={values.amount}
          error={fieldErrors.amount}
          onChangeText={(amount) => change({amount})}
          onEnter={form.save}
        />
      </RowGroup>
    </EntryForm>
  );
};
