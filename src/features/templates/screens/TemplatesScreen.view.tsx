import {
  AppBar,
  ScreenLayout,
  ScreenScrollView,
} from '../../../components/common';
import { AppText } from '../../../components/ui';
import type { BundledTemplate } from '../../../data/templates';
import { TemplateCard } from '../components/TemplateCard';

interface TemplatesScreenViewProps {
  templates: BundledTemplate[];
  isPro: boolean;
  uses24HourClock: boolean;
  onSelect(template: BundledTemplate): void;
  onBack(): void;
}

export function TemplatesScreenView({
  templates,
  isPro,
  uses24HourClock,
  onSelect,
  onBack,
}: TemplatesScreenViewProps) {
  return (
    <ScreenLayout appBar={<AppBar title="Templates" onBack={onBack} />}>
      <ScreenScrollView>
        <AppText color="textSecondary">Pick one, then make it yours.</AppText>
        {templates.map(template => (
          <TemplateCard
            key={template.id}
            template={template}
            isLocked={template.isPremium && !isPro}
            uses24HourClock={uses24HourClock}
            onPress={() => onSelect(template)}
          />
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
