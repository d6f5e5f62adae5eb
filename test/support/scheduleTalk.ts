import type { FakeDevice } from './fakes/fakeDevice';
import { press, typeText } from './interactions';

interface TalkInput {
  topic: string;
  /** Only its calendar day is chosen. */
  date: number;
  /** Only its hour and minute are chosen. */
  time: number;
}

/** Fills and submits the open "Schedule live talk" form. */
export async function submitTalkForm(
  { dateTimePicker }: FakeDevice,
  { topic, date, time }: TalkInput,
): Promise<void> {
  await typeText('Topic', topic);
  await press(/^Start time:/);
  await dateTimePicker.chooseValue(time);
  await press(/^Date:/);
  await dateTimePicker.chooseValue(date);
  await press('Schedule');
}
