import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { appStorage } from '@/lib/storage/appStorage';
import { at, MINUTE, TODAY, weekendLunches } from '@/tests/support/fixtures';
import { phone } from './phone';
import {
  acceptNotice,
  comeBackAt,
  install,
  level,
  runBackgroundTask,
  sees,
  seesNo,
  settle,
  setUp,
  tap,
  waitUntil,
} from './user';

const onIos = Platform.OS === 'ios';
const newestStored = () => appStorage.read(({ readings }) => readings.newestAt(9e15));
const exerciseAnswers = async () =>
  (await appStorage.read(({ answers }) => answers.between(TODAY, TODAY + 1))).map(({ exercise }) => exercise);

describe('the date', () => {
  it.each([true, false])(
    'is the new one for the questions on return next evening (sheet closed: %s)',
    async (closed) => {
      await setUp(level(2, 120, 48));
      await tap(/^Daily questions/);
      await tap('Yes');
      if (closed) await tap('Done');
      comeBackAt(at(TODAY + 1, 19, 30));
      await settle();
      await settle();
      await tap('No');
      expect(await exerciseAnswers()).toEqual([true, false]);
    },
  );

  it('turning at midnight closes the questions', async () => {
    await setUp(level(2, 120, 48));
    await waitUntil(at(TODAY, 23, 59));
    expect(screen).toHavePathname('/questions');
    await waitUntil(at(TODAY + 1, 0));
    expect(screen).toHavePathname('/');
  });
});

describe('after a flight, while Date keeps the old zone', () => {
  it('a background run stores nothing, though it does at home', async () => {
    await setUp(level(2));
    jest.setSystemTime(at(TODAY, 10));
    await runBackgroundTask();
    expect(await newestStored()).toBe(at(TODAY, 10));
    phone.zone = 'America/New_York';
    jest.setSystemTime(at(TODAY, 15));
    await runBackgroundTask();
    expect([await newestStored(), phone.restarts]).toEqual([at(TODAY, 10), 0]);
  });

  it('coming back stores nothing, and starts a fresh runtime', async () => {
    await setUp(level(2));
    phone.zone = 'America/New_York';
    comeBackAt(at(TODAY, 15));
    await settle();
    expect([await newestStored(), phone.restarts]).toEqual([at(TODAY, 9), 1]);
  });
});

describe('notifications', () => {
  it('keep an insight waiting for wake time through a return, until its toggle goes off', async () => {
    const late = weekendLunches(11).map((sample, i) =>
      i < 288 ? { ...sample, arrivesAt: at(TODAY, 0) } : sample,
    );
    await setUp(late, { now: at(TODAY - 1, 12) });
    await tap('Settings');
    await tap('Insight notifications');
    await waitUntil(at(TODAY, 1));
    comeBackAt(at(TODAY, 1) + MINUTE);
    await settle();
    expect(phone.notifications.get('insight').trigger.date).toBe(at(TODAY, 7));
    await tap('Insight notifications');
    expect([...phone.notifications.keys()]).toEqual(['report']);
  });

  it('say so when they cannot be scheduled', async () => {
    await setUp(level(2), { schedulingFails: true });
    sees('Notifications could not be updated.');
    await tap('Settings');
    sees('Notifications could not be scheduled');
  });
});

describe('feedback', () => {
  const MESSAGE = 'Please add a widget & more';
  async function send(system) {
    await setUp(level(1), system);
    await tap('Settings');
    await tap('Feedback');
    fireEvent.changeText(screen.getByLabelText('Your message'), MESSAGE);
    await tap('Send');
  }

  it('goes to the composer as plain text, with thanks only where sending is known', async () => {
    await send();
    expect(phone.mails).toEqual([
      {
        recipients: [expect.stringMatching(/\.example$/)],
        subject: expect.any(String),
        body: MESSAGE,
        isHtml: false,
      },
    ]);
    sees(onIos ? 'Thank you' : 'Your text stays here');
  });

  it('keeps the draft when cancelled', async () => {
    await send({ composer: 'cancelled' });
    seesNo('Thank you');
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(MESSAGE);
  });

  it('opens one composer at a time, and calls a failure a failure', async () => {
    let end;
    await send({ composer: new Promise((resolve) => (end = resolve)) });
    await tap('Send');
    end(new Error('Sending failed'));
    await settle();
    expect(phone.mails).toHaveLength(1);
    sees('The message was not sent');
  });

  it('without an account shows the address, and on iOS reaches another mail app', async () => {
    await send({ hasMailAccount: false });
    sees('Copy address');
    if (!onIos) return;
    await tap('Use another mail app');
    expect(new URL(Linking.openURL.mock.lastCall[0]).searchParams.get('body')).toBe(MESSAGE);
  });
});

it('shows the privacy policy before Setup and in Settings, and the sensors’ limits before the import', async () => {
  await install(level(1));
  await tap('Privacy');
  sees('What the app reads');
  await tap('Back');
  await acceptNotice();
  sees(/Dexcom readings arrive 3 hours late\. FreeStyle Libre needs a bridge app/);
  fireEvent.changeText(screen.getByLabelText('High limit'), '۱۶۰');
  await tap('Allow access and import');
  expect(appStorage.settings.current().highMgdl).toBe(160);
  await tap('Settings');
  await tap('Privacy');
  sees('What the app reads');
});
