import { useStoreValue } from '../../../contexts';
import { createDraftFromTemplate } from '../../../core/drafts/createEventDraft';
import { TEMPLATES, type BundledTemplate } from '../../../data/templates';
import { useOpenEventEditor } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { TemplatesScreenView } from './TemplatesScreen.view';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const isPro = useStoreValue(state => state.isPro);
  const uses24HourClock = useStoreValue(
    state => state.timeLocale.uses24HourClock,
  );
  const openEventEditor = useOpenEventEditor();

  function handleSelect(template: BundledTemplate) {
    if (template.isPremium && !isPro) {
      navigation.navigate('Paywall', { reason: 'template' });
    } else {
      openEventEditor(context =>
        createDraftFromTemplate(template, template.routine.tasks, context),
      );
    }
  }

  return (
    <TemplatesScreenView
      templates={TEMPLATES}
      isPro={isPro}
      uses24HourClock={uses24HourClock}
      onSelect={handleSelect}
      onBack={navigation.goBack}
    />
  );
}
