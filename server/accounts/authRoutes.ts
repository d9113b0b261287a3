import {LIMITS} from '@journal/core/limits';
import {accountSchema, signInSchema, signUpSchema} from '@journal/core/members/memberSchemas';
import {socialProofSchema} from '@journal/core/members/socialSignIn';
import {z} from 'zod';
import type {Routes} from '../context';
import {noContent} from '../http/commonSchemas';
import {limitPerMinute} from '../http/limitPerMinute';
import {InvalidFields} from '../http/refusals';
import {createTokenCheck} from '../socialSignIn/idTokens';
import {isKnownIdentity, memberIdOfIdentity, spendToken} from '../socialSignIn/socialMembers';
import {readAccount} from './accountQueries';
import {checkCredentials, openSessionByPassword, registerMember} from './passwords';
import {OPEN_TO_ALL, tokenOf} from './requireSession';
import {endSession, openSession} from './sessions';

const signedInSchema = z.object({token: z.string(), user: accountSchema});

export const authRoutes: Routes = async (app, {db, signUpsPerMinute, providers = []}) => {
  const signUps = limitPerMinute(app, signUpsPerMinute, 'sign-ups');
  const failedSignIns = limitPerMinute(app, LIMITS.failedSignInsPerMinute, 'failed sign-ins');
  const identify = createTokenCheck(providers, app.log);
  const admit = async (memberId: string): Promise<z.infer<typeof signedInSchema>> =>
    ({token: await openSession(db, memberId), user: await readAccount(db, memberId)});

  app.post('/auth/register', {
    schema: {operationId: 'register', ...OPEN_TO_ALL, body: signUpSchema, response: {200: signedInSchema}},
  }, async (request, reply) => {
    await signUps.spend(request, reply);
    return admit(await registerMember(db, request.body));
  });

  app.post('/auth/login', {
    schema: {operationId: 'signIn', ...OPEN_TO_ALL, body: signInSchema, response: {200: signedInSchema}},
  }, async (request, reply) => {
    await failedSignIns.check(request, reply);
    const checked = await checkCredentials(db, request.body);
    // Guesses sent all at once pass the first check together.
    if (checked) await failedSignIns.check(request, reply);
    const token = checked && await openSessionByPassword(db, checked);
    if (token) return {token, user: await readAccount(db, checked.memberId)};
    await failedSignIns.spend(request, reply);
    // Not a 401, which tells the app that its session has ended.
    throw new InvalidFields({password: 'The e-mail address or password is wrong'});
  });

  app.post('/auth/social', {
    schema: {operationId: 'signInWithProvider', ...OPEN_TO_ALL, body: socialProofSchema, response: {200: signedInSchema}},
  }, async (request, reply) => {
    await failedSignIns.check(request, reply);
    const identity = await identify(request.body).catch(async (error) => {
      if (error instanceof InvalidFields) await failedSignIns.spend(request, reply);
      throw error;
    });
    if (!await isKnownIdentity(db, identity)) await signUps.spend(request, reply);
    await spendToken(db, identity);
    return admit(await memberIdOfIdentity(db, identity));
  });

  app.post('/auth/logout', {schema: {operationId: 'signOut', response: noContent}}, async (request, reply) => {
    await endSession(db, tokenOf(request));
    return reply.code(204).send();
  });
};
