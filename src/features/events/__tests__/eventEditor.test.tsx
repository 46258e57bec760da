import { screen } from '@testing-library/react-native';
import {
  buildEvent,
  buildPlannedEvents,
} from '../../../../dev/fixtures/builders';
import { GYM_EVENT } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  openBlankEditor,
  openNextEventEditor,
} from '../../../../dev/testing/screenNavigation';
import {
  getButton,
  getHeading,
  getVisibleText,
} from '../../../../dev/testing/screenQueries';
import {
  enterArrivalTime,
  enterMinutes,
  pressButton,
  pressControl,
  typeText,
} from '../../../../dev/testing/userActions';

/** Enters "Dentist": arrive 10:00; Shower 15; buffer 10; no commute. */
async function enterDentistDraft(seed) {
  await openBlankEditor(seed);
  await typeText('Title', 'Dentist');
  await pressButton('Add Shower');
}

describe('a new draft', () => {
  it('arrives at the first full hour at least two hours away', async () => {
    await openBlankEditor({ now: parseTime('07:18') });

    expect(getButton('Date, Today')).toBeOnTheScreen();
    expect(getButton('Arrival time, 10:00')).toBeOnTheScreen();
  });

  it('has a reminder lead of 5 minutes', async () => {
    await openBlankEditor();

    expect(screen.getByRole('radio', { name: '5 min early' })).toBeChecked();
  });

  it('moves to tomorrow if the chosen time has passed', async () => {
    await openBlankEditor();

    await enterArrivalTime('07:00');

    expect(getButton('Date, Tomorrow')).toBeOnTheScreen();
  });

  it('takes the commute of an event with the same title', async () => {
    await openBlankEditor({ events: [buildEvent(), GYM_EVENT] });

    await typeText('Title', 'Gym');

    expect(getButton('Commute, 15 min')).toBeOnTheScreen();
  });

  it('keeps an entered commute if the title then matches an event', async () => {
    await openBlankEditor({ events: [GYM_EVENT] });
    await enterMinutes('Commute, Add', '40');

    await typeText('Title', 'Gym');

    expect(getButton('Commute, 40 min')).toBeOnTheScreen();
  });

  it('previews the day of a start before midnight', async () => {
    await enterDentistDraft();

    await enterArrivalTime('00:10');

    expect(screen.getByText('Mon 23:45')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it('shows no error before Save', async () => {
    await openBlankEditor();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('shows an error at each missing field on Save', async () => {
    await openBlankEditor();

    await pressButton('Save');

    expect(screen.getByText('Give this event a title')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one task')).toBeOnTheScreen();
  });

  it('clears an error when its field is corrected', async () => {
    await openBlankEditor();
    await pressButton('Save');

    await typeText('Title', 'Dentist');

    expect(screen.queryByText('Give this event a title')).not.toBeOnTheScreen();
  });

  it('rejects a title of 61 characters without truncating it', async () => {
    await enterDentistDraft();
    await typeText('Title', 'a'.repeat(61));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /60 characters or fewer/,
    );
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(61));
  });

  it('rejects an arrival in the past', async () => {
    await enterDentistDraft();
    await enterArrivalTime('07:00');
    await pressButton('Date, Tomorrow');
    await pressButton('Today');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/That time has passed/);
  });

  it('warns of a start that has passed', async () => {
    await enterDentistDraft({ now: parseTime('07:18') });

    await enterArrivalTime('07:30');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "You're already late by 13 min",
    );
  });

  it('warns of an overlap with another event', async () => {
    await enterDentistDraft({ events: [buildEvent()] });

    await enterMinutes('Commute, Add', '45');

    expect(screen.getByRole('alert')).toHaveTextContent('Overlaps with Work');
  });
});

describe('Save', () => {
  it('asks for a missing commute', async () => {
    await enterDentistDraft();

    await pressButton('Save');

    expect(getHeading('How long to get there?')).toBeOnTheScreen();
  });

  it('completes when a commute is chosen', async () => {
    await enterDentistDraft();
    await pressButton('Save');

    await pressButton('30 min');

    expect(getVisibleText()).toMatch('09:30 Leave Commute 30 min 10:00 Arrive');
  });

  it('accepts an event that overlaps another', async () => {
    await enterDentistDraft({ events: [buildEvent()] });
    await enterMinutes('Commute, Add', '45');

    await pressButton('Save');

    expect(getVisibleText()).toMatch('08:50 Start getting ready');
  });

  it('applies the chosen reminder lead', async () => {
    await renderApp({ events: [buildEvent()] });
    await openNextEventEditor();
    await pressControl('radio', '10 min early');

    await pressButton('Save');

    expect(screen.getByLabelText('Reminder: 07:50')).toBeOnTheScreen();
  });

  it('accepts an edit by a free user who is above the cap', async () => {
    await renderApp({ events: buildPlannedEvents(5) });
    await openNextEventEditor();
    await typeText('Title', 'Pottery');

    await pressButton('Save');

    expect(getHeading('Pottery')).toBeOnTheScreen();
  });

  it('leaves only Home behind the Timeline', async () => {
    await renderApp({ events: [buildEvent()] });
    await openNextEventEditor();
    await typeText('Title', 'Office');
    await pressButton('Save');

    await pressButton('Back');

    expect(getButton('Next start · Office')).toBeOnTheScreen();
  });
});

describe('Back', () => {
  it('closes an unedited draft without confirmation', async () => {
    await openBlankEditor();

    await pressButton('Back');

    expect(getHeading('No events yet')).toBeOnTheScreen();
  });

  it('keeps the edits after "Keep editing"', async () => {
    await enterDentistDraft();
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  it('leaves the event unchanged after "Discard"', async () => {
    await renderApp({ events: [buildEvent()] });
    await openNextEventEditor();
    await typeText('Title', 'Office');
    await pressButton('Back');

    await pressButton('Discard');

    expect(getHeading('Work')).toBeOnTheScreen();
  });
});
