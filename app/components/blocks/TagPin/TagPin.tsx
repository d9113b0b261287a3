import type {FC} from 'react';
import {IconPin} from '@/components/blocks/IconPin/IconPin';

/** Slate, which no kind of route uses, so that a tag stands out from the path under it. */
const TAG_COLOR = '#3f4756';

export const TagPin: FC<{hasPhoto: boolean}> = ({hasPhoto}) => <IconPin icon={hasPhoto ? 'camera' : 'tag'} color={TAG_COLOR} />;
