import type { ReactNode } from 'react';
import { View } from 'react-native';
import MenuRow, { type MenuItem } from '../ui/MenuRow';
import ModalDialog from './ModalDialog';

interface Props {
  title: string;
  items: readonly MenuItem[];
  onDismiss: () => void;
}

/** A list of actions or options. Pressing one dismisses the dialog. */
export default function MenuDialog({ title, items, onDismiss }: Props): ReactNode {
  return (
    <ModalDialog title={title} onDismiss={onDismiss}>
      <View>
        {items.map((item) => (
          <MenuRow
            key={item.label}
            {...item}
            onPress={() => {
              onDismiss();
              item.onPress();
            }}
          />
        ))}
      </View>
    </ModalDialog>
  );
}
