import { MAX_SYSTEM_VOLUME } from '../fakes/hardware';
import { createSimulatedPhone } from '../simulated-phone';

it('raises the system volume for the main sound after the music was turned down', async () => {
  const phone = await createSimulatedPhone({ initialTime: '2027-01-12T23:00' });
  await phone.addAlarm({ hour: 7, minute: 0, preAlarm: { enabled: true, intervalMin: 10 } });
  await phone.advanceClockTo('2027-01-13T06:55');
  phone.fakes.alarmStream.systemVolume = 1;

  await phone.advanceClockTo('2027-01-13T07:00:01');

  expect(phone.fakes.alarmStream.systemVolume).toBe(MAX_SYSTEM_VOLUME);
});
