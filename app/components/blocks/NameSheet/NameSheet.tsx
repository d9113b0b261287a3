import {type FC, useRef} from 'react';
import {NameForm, type NameFormHandle, type NameFormProps} from '@/components/blocks/NameForm/NameForm';
import {Sheet} from '@/components/blocks/Sheet/Sheet';

export type NameSheetProps = NameFormProps & {title: string; onClose: () => void};

/** It closes once the name is saved. */
export const NameSheet: FC<NameSheetProps> = ({title, onSave, onClose, ...field}) => {
  const form = useRef<NameFormHandle>(null);
  return (
    <Sheet title={title} onClose={async () => await form.current?.mayLeave() && onClose()}>
      <NameForm ref={form} {...field} onSave={(name) => onSave(name).then(onClose)} />
    </Sheet>
  );
};
