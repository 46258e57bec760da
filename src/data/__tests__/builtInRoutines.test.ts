import { validateRoutineDraft } from '../../core/drafts/routineDraft';
import { BUILT_IN_ROUTINES } from '../builtInRoutines';
import { PREMIUM_ROUTINES } from '../premiumRoutines';

describe('BUILT_IN_ROUTINES', () => {
  it.each(BUILT_IN_ROUTINES)(
    'keeps $name within the limits of a routine',
    routine => {
      expect(validateRoutineDraft(routine)).toEqual({});
    },
  );

  it('has unique ids', () => {
    const ids = BUILT_IN_ROUTINES.map(routine => routine.id);

    expect(ids).toEqual([...new Set(ids)]);
  });
});

describe('PREMIUM_ROUTINES', () => {
  it('has at least eight premium routines', () => {
    const routines = PREMIUM_ROUTINES.filter(routine => routine.isPremium);

    expect(routines.length).toBeGreaterThanOrEqual(8);
  });
});
