import type { TravelMode } from '../../core/types';
import type { IconDefinition } from '../ui';
import * as icons from '../ui/icons';

/** The first matching pattern wins, so the more specific ones come first. */
const TASK_ICON_PATTERNS: [RegExp, IconDefinition][] = [
  [/\b(passport|ticket|boarding)/i, icons.faPassport],
  [/\b(pack|bags?\b)/i, icons.faBagShopping],
  [/\b(dogs?|puppy|cats?|pets?)\b/i, icons.faPaw],
  [/\b(baby|nappy|diaper|pram|stroller)/i, icons.faBabyCarriage],
  [/\b(bathroom|toilet|loo\b)/i, icons.faToilet],
  [/\b(shower|bath|wash)/i, icons.faShower],
  [/\b(teeth|tooth|floss)/i, icons.faTooth],
  [/\b(dress|outfit|clothes|change|iron|uniform)/i, icons.faShirt],
  [/\b(breakfast|coffee|tea\b)/i, icons.faMugHot],
  [/\b(eat|lunch|dinner|snack|cook|meal)/i, icons.faUtensils],
  [/\b(bottle|water|drink)/i, icons.faBottleWater],
  [/\b(hair|face|make-?up|shave|skin|sunscreen)/i, icons.faWandMagicSparkles],
  [/\b(shoe|coat|boots|jacket)/i, icons.faShoePrints],
  [/\b(keys?|lock)\b/i, icons.faKey],
  [/\b(meds|medic|pills?\b|vitamin)/i, icons.faPills],
  [/\b(stretch|yoga|meditat|breathe)/i, icons.faSpa],
  [/\b(run\b|jog|exercise|workout)/i, icons.faPersonRunning],
  [/\b(read\b|notes|homework|rehearse|study)/i, icons.faBookOpen],
  [/\b(laptop|slides|e-?mail)/i, icons.faLaptop],
  [/\b(car|route)\b/i, icons.faCar],
  [/\b(gift|present\b)/i, icons.faGift],
  [/\b(wake|bed\b|curtains)/i, icons.faSun],
];

/** Keyed by the id of a template or a premium routine. */
const OCCASION_ICONS: Record<string, IconDefinition | undefined> = {
  work: icons.faBriefcase,
  gym: icons.faDumbbell,
  'school-run': icons.faSchool,
  'date-night': icons.faHeart,
  airport: icons.faPlane,
  'premium-interview': icons.faUserTie,
  'premium-baby': icons.faBabyCarriage,
  'premium-wedding': icons.faChampagneGlasses,
  'premium-race': icons.faPersonRunning,
  'premium-flight': icons.faPlane,
  'premium-exam': icons.faGraduationCap,
  'premium-presentation': icons.faLaptop,
  'premium-road-trip': icons.faCar,
  'premium-low-energy': icons.faSun,
};

export const TRAVEL_MODE_DISPLAY: Record<
  TravelMode,
  { name: string; icon: IconDefinition }
> = {
  walk: { name: 'Walk', icon: icons.faPersonWalking },
  cycle: { name: 'Cycle', icon: icons.faBicycle },
  drive: { name: 'Drive', icon: icons.faCar },
  transit: { name: 'Transit', icon: icons.faBus },
};

export function getTaskIcon(taskName: string): IconDefinition {
  const match = TASK_ICON_PATTERNS.find(([pattern]) => pattern.test(taskName));
  return match ? match[1] : icons.faCircleDot;
}

export function getOccasionIcon(id: string): IconDefinition {
  return OCCASION_ICONS[id] ?? icons.faListCheck;
}

export function getTravelIcon(mode: TravelMode | null): IconDefinition {
  return mode ? TRAVEL_MODE_DISPLAY[mode].icon : icons.faRoute;
}
