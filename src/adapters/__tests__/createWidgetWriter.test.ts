import { createWidgetWriter } from '../createWidgetWriter';
import NativeDoorbyWidget from '../specs/NativeDoorbyWidget';

jest.mock('../specs/NativeDoorbyWidget', () => ({ writeContent: jest.fn() }));

it('writes the content as JSON', async () => {
  await createWidgetWriter().writeContent({
    entries: [
      { eventId: 'work', title: 'Work', startAt: 1, leaveAt: 2, arrivalAt: 3 },
    ],
  });

  expect(NativeDoorbyWidget.writeContent).toHaveBeenCalledWith(
    '{"entries":[{"eventId":"work","title":"Work","startAt":1,"leaveAt":2,"arrivalAt":3}]}',
  );
});
