import {LIMITS} from '@journal/core/limits';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {PeopleList} from '@/components/blocks/PeopleList/PeopleList';
import {SearchBox} from '@/components/blocks/SearchBox/SearchBox';

export const FindPeopleScreen: FC = () => {
  const [typed, setTyped] = useState('');
  return (
    <Page>
      <Card><SearchBox label="Search by name" typed={typed} onType={setTyped} maxLength={LIMITS.nameLength} /></Card>
      <PeopleList name={typed.trim()} />
    </Page>
  );
};
