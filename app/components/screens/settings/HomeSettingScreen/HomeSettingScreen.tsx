import type {FC} from 'react';
import {HomePicker} from '@/components/blocks/HomePicker/HomePicker';
import {Page} from '@/components/blocks/Page/Page';

export const HomeSettingScreen: FC = () => <Page><HomePicker /></Page>;
