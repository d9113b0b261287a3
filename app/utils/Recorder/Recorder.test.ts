import {LIMITS} from '@journal/core/limits';
import {DOOR, fixAt} from '@journal/core/tracking/testing/fixesNorth';
import {clearFaults, setFault} from '@journal/server/testing/testApi';
import {waitFor} from '@testing-library/react-native';
import {skipMinutes, walk} from '@/testing/outing';
import {phone} from '@/testing/phone';
import {phoneLocation} from '@/testing/phoneLocation';
import {scheduledNotices} from '@/testing/phoneNotices';
import {app, entries, launchHeadless, reopen, saveAndFetch, SERVER, session, signIn, signInNewMember, start} from './testing/recordingPhone';

const SQUAT = {exercise: 'Squat', muscleGroup: 'Legs', weightKg: 60, reps: 10};
const about = (value) => expect.closeTo(value, -0.7);
let member;

beforeEach(async () => {
  phoneLocation.foreground = 'granted';
  await reopen();
  member = await signInNewMember();
});

describe('after a kill', () => {
  test('a pause of an hour is not counted, and there is one entry', async () => {
    await start('walk');
    await walk(200);
    await app.recorder.pause();
    await walk(100);
    skipMinutes(60);
    await reopen();
    await app.recorder.resume();
    await walk(100);
    const entry = await saveAndFetch(member);
    expect(entry).toMatchObject({distanceM: about(300), durationSec: about(150)});
    expect(entry.line).toHaveLength(2);
    expect(entries()).toHaveLength(1);
  });

  test('a recording that died is paused at its last sign of life, with its tags', async () => {
    await start('kayak');
    await walk(200);
    await app.recorder.addTag({...DOOR, label: ' Heron '});
    skipMinutes(30);
    await reopen();
    expect(session()).toMatchObject({state: 'paused', wasInterrupted: true, distanceM: about(200)});
    expect(await saveAndFetch(member)).toMatchObject({durationSec: about(100), tags: [{label: 'Heron'}]});
  });

  test('updates restart although the task is still registered', async () => {
    await start('run');
    await walk(100);
    await reopen();
    await walk(100);
    expect(session()).toMatchObject({state: 'running', distanceM: about(200)});
  });

  test('batches that wake the app with no screen are all stored, and a gap before them is not counted', async () => {
    await start('bike');
    await launchHeadless();
    await walk(600);
    skipMinutes(20);
    await launchHeadless();
    await Promise.all([walk(100), walk(100)]);
    expect(phone.database.count('session_points')).toBe(61 + 11 + 11);
    expect(await saveAndFetch(member)).toMatchObject({distanceM: about(800), durationSec: about(400)});
  });

  test('a task with no session is stopped', async () => {
    await start('walk');
    const {task} = phoneLocation;
    await app.recorder.discard();
    await app.recordingFeed.align();
    phoneLocation.task = task;
    await reopen();
    expect(phoneLocation.task).toBeNull();
  });

  test('every gym set returns, as corrected', async () => {
    await start('gym');
    for (const reps of [5, 10, 20]) {
      await app.recorder.addSet({...SQUAT, reps});
      skipMinutes(3);
      await reopen();
    }
    await app.recorder.correctSet(session().sets[0].id, {...SQUAT, weightKg: 13.75});
    await app.recorder.removeSet(session().sets[1].id);
    await reopen();
    expect(phoneLocation.task).toBeNull();
    expect(await saveAndFetch(member)).toMatchObject({durationSec: about(540), sets: [{weightKg: 13.75, reps: 10}, {reps: 20}]});
  });

  test('at any statement of Save, exactly one entry results', async () => {
    phone.setOnline(false);
    for (let fatal = 1, wasKilled = true; wasKilled; fatal++) {
      await start('walk');
      await walk(100);
      let statements = 0;
      const killed = new Promise((resolve) => {
        phone.database.beforeStatement = () => ++statements === fatal && resolve(phone.database.kill());
      });
      wasKilled = await Promise.race([app.recorder.save().then(() => false), killed.then(() => true)]);
      phone.database.beforeStatement = () => undefined;
      await reopen();
      if (session()) await app.recorder.save();
      expect(entries().map(({distanceM}) => Math.round(distanceM))).toEqual(Array(fatal).fill(100));
    }
    expect(entries().length).toBeGreaterThan(5);
  });
});

describe('fixes', () => {
  test('a first fix 2 km off costs neither the distance nor the start pin', async () => {
    await start('walk');
    for (const metres of [2000, 0, 10, 20, 30]) {
      skipMinutes(0.1);
      await phoneLocation.move([fixAt(metres, Date.now())]);
    }
    expect(session().path.flat()).toHaveLength(4);
    expect(await saveAndFetch(member)).toMatchObject({distanceM: about(30), start: DOOR});
  });

  test('that arrive faster than they can be stored share a commit, and keep their side of a pause', async () => {
    await start('walk');
    let commits = 0;
    phone.database.beforeStatement = (sql) => void (sql === 'commit' && commits++);
    const arrive = (metres) => {
      skipMinutes(0.1);
      return app.recorder.record([fixAt(metres, Date.now())]);
    };
    await Promise.all([...[0, 10, 20].map(arrive), app.recorder.pause(), app.recorder.resume(), ...[500, 510, 520].map(arrive)]);
    expect(session()).toMatchObject({pointCount: 6, distanceM: about(40)});
    expect(commits).toBe(4);
  });

  test('that the device refuses to store go in with the next batch', async () => {
    await start('walk');
    phone.database.beforeStatement = (sql) => {
      if (sql.startsWith('insert')) throw new Error('database or disk is full');
    };
    await walk(100);
    expect(session()).toMatchObject({signal: 'unstored', distanceM: 0});
    phone.database.beforeStatement = () => undefined;
    await walk(100);
    expect(session()).toMatchObject({signal: 'good', distanceM: about(200)});
  });

  test('past the point limit go on in a second entry', async () => {
    phone.setOnline(false);
    await start('bike');
    await walk((LIMITS.pointsPerEntry + 50) * 10);
    expect(entries()).toMatchObject([{type: 'bike', distanceM: about(999_980)}]);
    expect(session()).toMatchObject({type: 'bike', state: 'running', pointCount: 52});
    expect(entries()[0].durationSec).toBeLessThan(500_000);
  });

  test('are not needed to save', async () => {
    await start('golf');
    expect(await saveAndFetch(member)).toMatchObject({type: 'golf', distanceM: 0, start: null});
  });
});

describe('one session', () => {
  test('50 starts and finishes in a row all record', async () => {
    for (let round = 0; round < 50; round++) {
      await app.recorder.start('run');
      await new Promise((resolve) => setTimeout(resolve));
      await walk(60);
      await app.recorder.finish();
      await app.recorder.save();
    }
    await app.sync();
    expect(entries().map(({distanceM, sync}) => [Math.round(distanceM), sync])).toEqual(Array(50).fill([60, undefined]));
    expect(phoneLocation.task).toBeNull();
  });

  test('a double tap on Start or Save makes one', async () => {
    await Promise.all([app.recorder.start('walk'), app.recorder.start('walk')]);
    const ids = await Promise.all([app.recorder.save(), app.recorder.save()]);
    expect(ids).toEqual([entries()[0].id, entries()[0].id]);
    expect(entries()).toHaveLength(1);
  });

  test('the gym counts as it', async () => {
    await start('gym');
    await expect(app.recorder.start('walk')).rejects.toThrow('Finish your gym session first.');
  });

  test('bad input is refused by name, and the session stays', async () => {
    await start('walk');
    await expect(app.recorder.addTag({...DOOR, label: ' '})).rejects.toThrow('A label cannot be empty');
    await expect(app.recorder.save({note: 'x'.repeat(2001)})).rejects.toThrow('2,000 characters');
    for (let count = 0; count < LIMITS.tagsPerEntry; count++) await app.recorder.addTag({...DOOR, label: 'Tree'});
    await expect(app.recorder.addTag({...DOOR, label: 'Tree'})).rejects.toThrow('at most 500 tags');
    expect((await saveAndFetch(member)).tags).toHaveLength(500);
  });
});

describe('its member', () => {
  test('keeps recording through a 401', async () => {
    await start('walk');
    await setFault(SERVER, {member: member.id, mode: 'unauthorized'});
    await app.sync();
    expect(app.store.get(app.membership.stateAtom)).toBe('expired');
    await walk(200);
    await clearFaults(SERVER, member.id);
    await signIn(member);
    expect(await saveAndFetch(member)).toMatchObject({distanceM: about(200)});
  });

  test('finds it paused after someone else has used the phone', async () => {
    await start('walk');
    await walk(100);
    await signInNewMember();
    expect(session()).toBeNull();
    await start('run');
    await walk(500);
    await signIn(member);
    expect(session()).toMatchObject({type: 'walk', state: 'paused', distanceM: about(100)});
  });

  test('is reminded once, three hours after the start, if they asked', async () => {
    await app.membership.edit({recordingReminder: false});
    await start('walk');
    expect(scheduledNotices.size).toBe(0);
    await app.membership.edit({recordingReminder: true});
    await waitFor(() => expect([...scheduledNotices.values()]).toMatchObject([{title: 'Still recording?', at: session().startedAt + 3 * 3_600_000}]));
    await app.recorder.save();
    await waitFor(() => expect(scheduledNotices.size).toBe(0));
  });
});
