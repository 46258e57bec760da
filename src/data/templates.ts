import type { Routine, Template } from '../core/types';
import { createBuiltInRoutine } from './createBuiltInRoutine';

export interface BundledTemplate extends Template {
  routine: Routine;
}

function createTemplate(
  template: Omit<Template, 'routineId'>,
  taskDurationsMin: Record<string, number>,
): BundledTemplate {
  const routine = createBuiltInRoutine(
    { id: `template-${template.id}`, name: template.title, taskDurationsMin },
    template.isPremium,
  );
  return { ...template, routineId: routine.id, routine };
}

export const TEMPLATES: BundledTemplate[] = [
  createTemplate(
    {
      id: 'work',
      title: 'Work',
      arrival: { kind: 'timeOfDay', minuteOfDay: 9 * 60 },
      defaultBufferMin: 10,
      isPremium: false,
    },
    { Shower: 15, 'Get dressed': 10, Breakfast: 12, Teeth: 3, 'Pack bag': 5 },
  ),
  createTemplate(
    {
      id: 'gym',
      title: 'Gym',
      arrival: { kind: 'offset', offsetMin: 60 },
      defaultBufferMin: 5,
      isPremium: false,
    },
    { Change: 7, 'Fill bottle': 3, 'Pack kit': 5 },
  ),
  createTemplate(
    {
      id: 'school-run',
      title: 'School run',
      arrival: { kind: 'timeOfDay', minuteOfDay: 8 * 60 + 30 },
      defaultBufferMin: 10,
      isPremium: false,
    },
    {
      'Get dressed': 12,
      Breakfast: 15,
      Teeth: 5,
      'Pack bags': 8,
      'Shoes and coats': 5,
    },
  ),
  createTemplate(
    {
      id: 'date-night',
      title: 'Date night',
      arrival: { kind: 'offset', offsetMin: 60 },
      defaultBufferMin: 5,
      isPremium: true,
    },
    { Shower: 10, Outfit: 10, 'Hair and face': 15 },
  ),
  createTemplate(
    {
      id: 'airport',
      title: 'Airport',
      arrival: { kind: 'timeOfDay', minuteOfDay: 10 * 60 },
      defaultBufferMin: 30,
      isPremium: true,
    },
    {
      Shower: 15,
      'Finish packing': 20,
      Passport: 5,
      'Get dressed': 10,
      'Lock up': 10,
    },
  ),
];
