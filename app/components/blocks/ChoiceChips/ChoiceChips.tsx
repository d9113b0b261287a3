import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';

type ChoiceChipsProps<Value> = {
  label: string;
  options: readonly {value: Value; label: string; disabled?: boolean}[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** One choice out of a few, all in view. */
export const ChoiceChips = <Value extends string | number>({label, options, value, onChange}: ChoiceChipsProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-xs">
    {options.map((option) => {
      const isChosen = option.value === value;
      return (
        <Tappable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={isChosen}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          className={classNames('items-center rounded-control px-m', isChosen ? 'bg-ink' : 'bg-well')}
        >
          <Typography className={isChosen ? 'font-semibold text-card' : undefined}>{option.label}</Typography>
        </Tappable>
      );
    })}
  </View>
);
