import {useState} from 'react';

export type Draft<Values> = {
  values: Values;
  change: (some: Partial<Values>) => void;
  isChanged: boolean;
};

/** A form's fields as typed. */
export function useDraft<Values extends object>(blank: Values): Draft<Values> {
  const [initial] = useState(blank);
  const [values, setValues] = useState(initial);
  return {
    values,
    change: (some) => setValues((current) => ({...current, ...some})),
    isChanged: JSON.stringify(values) !== JSON.stringify(initial),
  };
}
