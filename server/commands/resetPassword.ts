import {signUpSchema} from '@journal/core/members/memberSchemas';
import {memberIdOfEmail, replacePassword} from '../accounts/passwords';
import {openExistingStores} from '../openStores';
import type {Settings} from '../settings';
import {StartupError} from '../StartupError';
import {askForPassword} from './askForPassword';

/** The same rules as at sign-up, or the member could not sign in with it. */
function parseField(field: 'email' | 'password', typed: string): string {
  const {data, error} = signUpSchema.shape[field].safeParse(typed);
  if (error) throw new StartupError(`${error.issues[0]!.message}. Nothing was changed.`);
  return data;
}

export async function resetPassword(settings: Settings, typedEmail: string): Promise<void> {
  const email = parseField('email', typedEmail);
  const {db, close} = await openExistingStores(settings);
  try {
    const memberId = await memberIdOfEmail(db, email);
    if (!memberId) throw new StartupError(`No member signs in with ${email} and a password. Google and Apple accounts have none to reset.`);
    await replacePassword(db, memberId, parseField('password', await askForPassword()));
  } finally {
    await close();
  }
  console.log(`${email} has the new password, and is signed out on every device.`);
}
