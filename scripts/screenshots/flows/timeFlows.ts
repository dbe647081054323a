import type { Page } from 'playwright-core';
import {
  fillField,
  pressButton,
  pressControl,
  waitForText,
} from '../../../test/e2e/actions';
import { fillCrewProject } from '../../../test/e2e/crewActions';
import { completeOnboarding } from '../../../test/e2e/onboardingActions';
import { fillNewEntry, saveEntry } from '../../../test/e2e/timeActions';
import { buildTimeEntry } from '../../../test/factories';
import { listDates } from '../../../utils/calendarDate';
import { saveRecords } from '../syncActions';
import type { Flow } from '../types';

function advanceMinutes(page: Page, minutes: number): Promise<void> {
  return page.evaluate(
    count => window.preview.services.clock.advanceMinutes(count),
    minutes,
  );
}

export const flows: Flow[] = [
  {
    name: 'time-timer',
    data: 'demo',
    run: async (page, capture) => {
      await capture('banner', { isMainScreen: true });
      await pressButton(page, 'Northlight Pilot');
      await capture('running', { isMainScreen: true });
      await capture('history', { isTall: true });
      await pressButton(page, 'More');
      await capture('menu');
      await page.keyboard.press('Escape');
      await pressButton(page, 'Edit timer');
      await capture('edit');
      await fillField(page, 'Start', '23:00');
      await capture('edit-errors');
      await fillField(page, 'Start', '06:00');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Break');
      await advanceMinutes(page, 12);
      await waitForText(page, /^0:12:/);
      await capture('break');
      await pressButton(page, 'Clock Out');
      await capture('clocked-out');
      await advanceMinutes(page, 200);
      await pressButton(page, 'Clock In');
      await advanceMinutes(page, 130);
      await pressButton(page, 'Clock Out');
      await advanceMinutes(page, 60);
      await pressButton(page, 'Clock In');
      await capture('continuation');
      await pressButton(page, 'Back');
      await capture('continuation-banner');
    },
  },
  {
    name: 'time-entry',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Spring Gala Load-in');
      await page
        .getByRole('button', { name: /^Thu, / })
        .first()
        .click();
      await capture('billed');
      await pressButton(page, 'Close');
      await fillNewEntry(page, {
        date: '2027-01-09',
        start: '07:00',
        end: '20:07',
      });
      await pressButton(page, 'Add break');
      await capture('new', { isMainScreen: true });
      await fillField(page, 'Break start', '21:00');
      await capture('invalid-break');
      await pressButton(page, 'Remove break');
      await fillField(page, 'Date', '2026-10-31');
      await fillField(page, 'Start', '22:00');
      await fillField(page, 'End', '06:00');
      await capture('clock-change');
      await saveEntry(page);
      await pressButton(page, 'Back');
      await pressButton(page, 'Northlight Pilot');
      await pressButton(page, /^Wed, Jan 13/);
      await pressButton(page, 'More options');
      await capture('turnaround', { isTall: true });
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Podcast Edits');
      await capture('flat-project');
    },
  },
  {
    name: 'time-review',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Northlight Pilot');
      await advanceMinutes(page, 900);
      await waitForText(page, 'Forgot to clock out?');
      await capture('over-24-hours');
      await pressButton(page, 'Clock Out');
      await capture('real-end');
      await pressButton(page, 'Later');
      await capture('waiting');
      // Review opens a single entry directly, so the list needs a second one.
      await pressButton(page, 'Clock In');
      await advanceMinutes(page, 1500);
      await pressButton(page, 'Clock Out');
      await pressButton(page, 'Later');
      await pressButton(page, 'Review');
      await capture('list');
      await pressButton(page, /^Thu, Jan 14/);
      await fillField(page, 'End', '18:00');
      await pressButton(page, 'Confirm entry');
      await pressButton(page, /^Fri, Jan 15/);
      await pressButton(page, 'Confirm entry');
      await capture('done');
    },
  },
  {
    name: 'time-recovered',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Northlight Pilot');
      await saveRecords(page, 'timeEntries', [
        buildTimeEntry({
          projectId: 'northlight',
          date: '2027-01-13',
          start: '07:10',
          end: '15:00',
          source: 'recoveredTimer',
          needsReview: true,
        }),
      ]);
      await pressButton(page, 'Review');
      await capture('review', { isMainScreen: true });
      await pressButton(page, 'Delete');
      await capture('deleted');
    },
  },
  {
    name: 'time-crew',
    data: 'fresh',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await pressButton(page, 'Create project');
      await fillField(
        page,
        'Project name',
        'The Long Way Round the Northern Lighthouses, Second Unit Days',
      );
      await fillField(page, 'Client name', 'Harbor Light Films');
      await pressControl(page, 'Film crew');
      await fillField(page, 'Rate per day', '1250000');
      await pressButton(page, 'Create project');
      await waitForText(page, 'No hours yet');
      await capture('empty');
      await fillNewEntry(page, {
        date: '2027-01-12',
        start: '22:00',
        end: '12:30',
      });
      await pressControl(page, 'Per diem');
      await saveEntry(page);
      await fillNewEntry(page, {
        date: '2027-01-13',
        start: '11:00',
        end: '19:00',
      });
      await saveEntry(page);
      await pressButton(page, 'Clock In');
      await advanceMinutes(page, 340);
      await waitForText(page, /^Meal due in 20/);
      await capture('meal-due', { isMainScreen: true, isTall: true });
      await advanceMinutes(page, 45);
      await pressButton(page, 'Back');
      await capture('meal-late', { isMainScreen: true });
    },
  },
  {
    name: 'time-sixth-day',
    data: 'fresh',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await pressButton(page, 'Create project');
      await fillCrewProject(page);
      await fillField(page, 'Client name', 'Harbor Light Films');
      await pressButton(page, 'Create project');
      for (const date of listDates({ from: '2027-01-08', to: '2027-01-13' })) {
        await fillNewEntry(page, { date, start: '22:00', end: '09:00' });
        await saveEntry(page);
      }
      await pressButton(page, 'Clock In');
      await advanceMinutes(page, 90);
      await waitForText(page, 'Short turnaround');
      await capture('suggested', { isMainScreen: true });
      await pressButton(page, 'Apply');
      await capture('applied');
      await pressButton(page, 'Edit timer');
      await capture('timer-edit');
      await pressButton(page, 'Cancel');
      await advanceMinutes(page, 1080);
      await pressButton(page, 'Clock Out');
      await capture('forgotten');
    },
  },
  {
    name: 'time-templates',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Coffee Spot');
      await pressButton(page, 'Templates');
      await capture('empty');
      await pressButton(page, 'New template');
      await pressButton(page, 'Save template');
      await capture('errors');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Recurring');
      await pressButton(page, 'New recurring entry');
      await pressButton(page, 'Save recurring entry');
      await capture('recurring-errors');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await pressButton(page, 'Northlight Pilot');
      await pressButton(page, 'Templates');
      await capture('list');
      await pressButton(page, 'Edit Night exteriors');
      await capture('edit');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Recurring');
      await capture('recurring-empty');
      await pressButton(page, 'New recurring entry');
      await pressControl(page, 'Weekly');
      await pressControl(page, 'Monday');
      await pressControl(page, 'Ends');
      await capture('recurring-edit', { isMainScreen: true });
      await pressButton(page, 'Save recurring entry');
      await capture('recurring-list');
    },
  },
];
