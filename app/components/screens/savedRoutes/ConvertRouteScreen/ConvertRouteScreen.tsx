import {ENTRY_KINDS, GPS_TYPES} from '@journal/core/entries/entryKinds';
import {formatDistance} from '@journal/core/format/formatDistance';
import {conversionSchema, convertRoute} from '@journal/core/savedRoutes/convertRoute';
import {randomUUID} from 'expo-crypto';
import {type FC, useState} from 'react';
import {ChoiceChips} from '@/components/blocks/ChoiceChips/ChoiceChips';
import {DateTimeInput} from '@/components/blocks/DateTimeInput/DateTimeInput';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FieldRow} from '@/components/blocks/FieldRow/FieldRow';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {HistoryGap} from '@/components/blocks/HistoryGap/HistoryGap';
import {Notice} from '@/components/blocks/Notice/Notice';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useDraft} from '@/hooks/useDraft';
import {useHistory} from '@/hooks/useHistory';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useReturnToJournal} from '@/hooks/useReturnToJournal';
import {useUnits} from '@/hooks/useUnits';
import type {ScreenProps} from '@/types/navigation';

const ACTIVITIES = GPS_TYPES.map((value) => ({value, label: ENTRY_KINDS[value].label}));

export const ConvertRouteScreen: FC<ScreenProps<'ConvertRoute'>> = ({navigation, route: {params}}) => {
  const {logbook} = useAppServices();
  const returnToJournal = useReturnToJournal();
  const units = useUnits();
  const {savedRoutes} = useHistory();
  const route = savedRoutes.find(({id}) => id === params.routeId);
  const [entryId] = useState(() => randomUUID());
  const {values, change} = useDraft({type: 'walk', minutes: '', startedAt: new Date()});
  const allowLeaving = useLeaveGuard(values.minutes !== '');

  const {run, isBusy, fieldErrors, failure} = useAction(async (source: NonNullable<typeof route>) => {
    await logbook.saveEntry(convertRoute(entryId, source, conversionSchema.parse(values)));
    allowLeaving();
    returnToJournal();
  });

  return (
    <Sheet title="Convert route" isScreen onClose={navigation.goBack}>
      {route ? (
        <>
          <Typography className="text-muted">{route.name} · {formatDistance(route.distanceM, units)}</Typography>
          <RowGroup isBare>
            <FieldRow label="Activity" isStacked error={fieldErrors.type}>
              <ChoiceChips label="Activity" options={ACTIVITIES} value={values.type} onChange={(type) => change({type})} />
            </FieldRow>
            <TextField
              label="Duration (minutes)"
              inputMode="numeric"
              returnKeyType="done"
              value={values.minutes}
              error={fieldErrors.minutes}
              onChangeText={(minutes) => change({minutes})}
              onEnter={() => run(route)}
            />
            <FieldRow label="Started" error={fieldErrors.startedAt}>
              <DateTimeInput label="Date and time" value={values.startedAt} onChange={(startedAt) => change({startedAt})} />
            </FieldRow>
          </RowGroup>
          <ErrorText message={failure} />
          <FilledButton label="Add to journal" isBusy={isBusy} onPress={() => run(route)} />
        </>
      ) : <HistoryGap><Notice icon="map-marker-path" title="This route is no longer saved" /></HistoryGap>}
    </Sheet>
  );
};
