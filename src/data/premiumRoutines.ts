import type { Routine } from '../core/types';
import { createBuiltInRoutine } from './createBuiltInRoutine';

function createPremiumRoutine(
  id: string,
  name: string,
  taskDurationsMin: Record<string, number>,
): Routine {
  return createBuiltInRoutine({ id, name, taskDurationsMin }, true);
}

export const PREMIUM_ROUTINES: Routine[] = [
  createPremiumRoutine('premium-interview', 'Job interview', {
    'Shower and groom': 20,
    'Light breakfast': 10,
    Teeth: 3,
    'Get dressed': 12,
    'Read your notes aloud': 15,
    'Pack CV and ID': 5,
  }),
  createPremiumRoutine('premium-baby', 'Out with a baby', {
    'Get yourself dressed': 8,
    'Pack the changing bag': 7,
    'Feed the baby': 20,
    'Fresh nappy': 5,
    'Dress the baby': 5,
    'Pram or car seat': 5,
  }),
  createPremiumRoutine('premium-wedding', 'Wedding guest', {
    'Eat something': 10,
    'Iron your outfit': 10,
    Shower: 15,
    Hair: 20,
    'Face or shave': 15,
    'Get dressed': 15,
    'Gift, card and invitation': 5,
  }),
  createPremiumRoutine('premium-race', 'Race day', {
    'Your usual breakfast': 15,
    'Get dressed and pin your bib': 10,
    'Sunscreen and tape': 5,
    'Fill bottles and count gels': 5,
    Stretch: 10,
    'Bathroom stop': 10,
  }),
  createPremiumRoutine('premium-flight', 'Early flight', {
    Coffee: 5,
    'Quick shower': 10,
    'Get dressed': 5,
    'Pack chargers and toiletries': 10,
    'Passport and boarding pass': 3,
    'Empty the bins': 4,
    'Windows, heating, lock up': 8,
  }),
  createPremiumRoutine('premium-exam', 'Exam morning', {
    Shower: 10,
    'Get dressed': 5,
    'Proper breakfast': 15,
    'One last read of your notes': 15,
    'Pack pens, ID and calculator': 5,
    'Breathe slowly': 5,
  }),
  createPremiumRoutine('premium-presentation', 'Big presentation', {
    Shower: 12,
    Breakfast: 10,
    'Get dressed': 10,
    'Rehearse the opening': 10,
    'Save slides to your laptop': 4,
    'Pack charger and adapter': 4,
  }),
  createPremiumRoutine('premium-road-trip', 'Family road trip', {
    'Everyone dressed': 15,
    Breakfast: 15,
    'Snacks and water': 10,
    'Load the car': 20,
    'Check the route': 5,
    'Bathroom stop': 5,
    'Lock up': 5,
  }),
  createPremiumRoutine('premium-low-energy', 'Low-energy morning', {
    'Sit up and drink water': 3,
    'Open the curtains': 2,
    'Take medication': 2,
    'Wash your face': 4,
    Teeth: 3,
    'Comfortable clothes': 8,
    'Eat something small': 8,
    'Keys, phone, wallet': 3,
  }),
];
