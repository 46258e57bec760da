import {
  AppBar,
  ScreenLayout,
  ScreenScrollView,
} from '../../../components/common';
import { AppText, Column, Panel } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { LEGAL_DOCUMENTS } from '../legalDocuments';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.documentName];
  return (
    <ScreenLayout appBar={<AppBar title={title} onBack={navigation.goBack} />}>
      <ScreenScrollView>
        {sections.map(section => (
          <Panel key={section.title}>
            <Column gap="xs">
              <AppText role="heading" variant="title">
                {section.title}
              </AppText>
              <AppText color="textSecondary">{section.text}</AppText>
            </Column>
          </Panel>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
