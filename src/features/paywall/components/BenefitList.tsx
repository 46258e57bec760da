import {
  AppIcon,
  DividedList,
  IconTile,
  ListRow,
} from '../../../components/ui';
import {
  faCalendarDays,
  faCheck,
  faInfinity,
  faStar,
} from '../../../components/ui/icons';

const BENEFITS = [
  {
    icon: faInfinity,
    title: 'Unlimited events',
    subtitle: 'Plan the whole week at once',
  },
  {
    icon: faCalendarDays,
    title: 'Calendar sync',
    subtitle: 'Turn appointments into start times',
  },
  {
    icon: faStar,
    title: 'Premium routines',
    subtitle: 'Flights, interviews, weddings and more',
  },
];

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }) {
  return (
    <DividedList>
      {BENEFITS.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} tone="pro" />}
          trailing={isUnlocked && <AppIcon icon={faCheck} color="green" />}
        />
      ))}
    </DividedList>
  );
}
