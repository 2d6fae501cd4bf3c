import { expect } from '@playwright/test';
import dayjs from 'dayjs';
import type { Device } from './Device';

export function buildTodayTodo(text: string) {
  return { type: 'todo' as const, content: { text }, checked: false, dueDate: dayjs().format('YYYY-MM-DD') };
}

export function buildTodaySchedule(text: string) {
  const start = dayjs().startOf('day').hour(10).minute(30);
  const content = { text, isAllDay: false, start: start.toISOString(), end: start.add(30, 'minute').toISOString() };
  return { type: 'schedule' as const, content };
}

/** Turns sync on from Settings, waits until the schedule blocks have events, and returns to Home. */
export async function turnOnCalendarSync(device: Device) {
  await device.openDestination('Settings');
  await device.page.getByRole('switch', { name: 'Calendar sync' }).click();
  await device.page.getByRole('radio', { name: /^Personal/ }).click();
  await device.pressButton('Calendar sync Personal');
  await expect(device.getText(/^[1-9] events? linked/)).toBeVisible();
  await device.openDestination('Home');
}

export function setClockAhead(device: Device, minuteCount: number) {
  return device.page.clock.setSystemTime(Date.now() + minuteCount * 60_000);
}
