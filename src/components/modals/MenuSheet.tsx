import { DividedList, IconTile, ListRow, type IconDefinition } from '../ui';
import { BottomSheet, SheetBody } from './BottomSheet';
import type { OverlayControl } from './Overlay';

interface MenuSheetItem {
  label: string;
  icon: IconDefinition;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps extends OverlayControl {
  title: string;
  items: MenuSheetItem[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <SheetBody>
        <DividedList>
          {items.map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'red' : 'text'}
              leading={
                <IconTile
                  icon={icon}
                  tone={isDestructive ? 'red' : 'neutral'}
                />
              }
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
        </DividedList>
      </SheetBody>
    </BottomSheet>
  );
}
