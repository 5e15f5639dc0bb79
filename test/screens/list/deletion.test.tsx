import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SECOND_MS } from '@/domain/durations';
import { createAudioFile } from '@/test/fakes/media-files';
import type { RenderedApp } from '@/test/screens/render-app';

import { getCard, renderList } from './render-list';

function swipeCard(app: RenderedApp, alarmId: string, translationX = -200): Promise<void> {
  return app.run(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${alarmId}`), [
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

it('deletes the alarm on a swipe to the left', async () => {
  const { app, alarmId } = await renderList();

  await swipeCard(app, alarmId);

  expect(screen.getByText('07:00 alarm deleted')).toBeOnTheScreen();
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

it('keeps the alarm on a short swipe', async () => {
  const { app, phone, alarmId } = await renderList();

  await swipeCard(app, alarmId, -60);

  expect(phone.getAlarm(alarmId)).toBeDefined();
});

it('deletes the alarm through the accessibility action', async () => {
  const { app, phone, alarmId } = await renderList();

  await app.performAction(/^07:00/, 'delete');

  expect(phone.getAlarm(alarmId)).toBeUndefined();
});

it('keeps the card and reports a failed write', async () => {
  const { app, phone, alarmId } = await renderList();
  phone.fakes.storage.isWriteFailing = true;

  await swipeCard(app, alarmId);

  expect(getCard()).toBeOnTheScreen();
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});

it('restores the alarm once on a double tap of Undo', async () => {
  const { app, phone, alarmId } = await renderList();
  await swipeCard(app, alarmId);
  await app.advanceClockBy(4 * SECOND_MS);

  await app.press('Undo');
  await app.press('Undo');

  expect(phone.getState().alarms).toMatchObject([{ id: alarmId, enabled: true }]);
});

it('offers Undo again if the restore cannot be written', async () => {
  const { app, phone, alarmId } = await renderList();
  await swipeCard(app, alarmId);
  phone.fakes.storage.isWriteFailing = true;
  await app.press('Undo');
  await app.advanceClockBy(SECOND_MS);
  phone.fakes.storage.isWriteFailing = false;

  await app.press('Undo');

  expect(phone.getAlarm(alarmId)).toBeDefined();
});

it('keeps two deletions undoable when another toast follows', async () => {
  const { app, phone, alarmId } = await renderList();
  const secondAlarmId = await app.run(() => phone.addAlarm({ hour: 8 }));
  await app.run(() => phone.addAlarm({ hour: 9, enabled: false }));
  await swipeCard(app, alarmId);
  await swipeCard(app, secondAlarmId);
  await app.press('Alarm 09:00', 'switch');
  expect(screen.getByText(/^Alarm set for/)).toBeOnTheScreen();

  for (const undoButton of screen.getAllByRole('button', { name: 'Undo' })) {
    await app.run(() => fireEvent.press(undoButton));
  }

  expect(phone.getState().alarms).toHaveLength(3);
});

it('withdraws Undo and deletes the unused track after 5 s', async () => {
  const { app, phone, alarmId } = await renderList();
  await app.run(async () => {
    const releaseFiles = app.services.media.retainFiles();
    phone.fakes.mediaFiles.nextSelection = [createAudioFile('Birdsong.mp3')];
    const { tracks } = await app.services.media.importTracks(1);
    await phone.updateAlarm(alarmId, { mainSound: { trackIds: tracks.map(({ id }) => id) } });
    await releaseFiles();
  });
  await swipeCard(app, alarmId);
  await app.advanceClockBy(4 * SECOND_MS);
  expect(phone.fakes.mediaFiles.storedFiles.size).toBe(1);

  await app.advanceClockBy(SECOND_MS);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(phone.fakes.mediaFiles.storedFiles.size).toBe(0);
});
