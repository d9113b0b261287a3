import {StackActions, useNavigation} from '@react-navigation/native';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';

export const STEPS = ['NameStep', 'PhotoStep', 'HomeStep'] as const;

export type Step = {index: number} & Record<'next' | 'skip' | 'back', ReturnType<typeof useAction<[]>>>;

/** The ways out of a step. Continue runs `save` first; Skip leaves the account as it is. */
export function useStep(name: typeof STEPS[number], save?: () => Promise<void>): Step {
  const navigation = useNavigation();
  const {membership} = useAppServices();
  const index = STEPS.indexOf(name);
  const [previous, following] = [STEPS[index - 1], STEPS[index + 1]];

  const moveOn = async (): Promise<void> => following ? navigation.navigate(following) : membership.edit({onboardingDone: true});
  const leave = async (): Promise<void> => {
    const message = 'Your account is ready. You can finish setting it up when you next sign in.';
    if (await askToConfirm({title: 'Go back and sign out?', message, confirmLabel: 'Sign out'})) await membership.signOut();
  };
  return {
    index,
    next: useAction(async () => {
      await save?.();
      await moveOn();
    }),
    skip: useAction(moveOn),
    back: useAction(() => previous ? navigation.dispatch(StackActions.popTo(previous)) : leave()),
  };
}
