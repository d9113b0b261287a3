import {askToConfirm} from './askToConfirm';

export const mayDiscard = (): Promise<boolean> =>
  askToConfirm({title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing'});
