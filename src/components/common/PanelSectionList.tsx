import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, PanelSegment } from '../ui';
import { TitledSection } from './TitledSection';

export interface PanelSection<Item> {
  /** Also the section's title. */
  key: string;
  data: Item[];
}

interface PanelSectionListProps<Item> {
  sections: PanelSection<Item>[];
  getItemKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  header?: ReactElement;
  footnote?: string;
}

/** A virtualised list whose sections look like titled panels. */
export function PanelSectionList<Item>({
  sections,
  getItemKey,
  renderRow,
  header,
  footnote,
}: PanelSectionListProps<Item>) {
  return (
    <SectionList<Item, PanelSection<Item>>
      sections={sections}
      keyExtractor={getItemKey}
      renderSectionHeader={({ section }) => (
        <TitledSection title={section.key} />
      )}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      renderItem={({ item, index, section }) => (
        <PanelSegment index={index} rowCount={section.data.length}>
          {renderRow(item)}
        </PanelSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <AppText variant="detail" color="textSecondary" align="center">
          {footnote}
        </AppText>
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.l },
  sectionFooter: { height: SPACING.m },
});
