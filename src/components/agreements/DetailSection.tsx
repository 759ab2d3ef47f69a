import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import ActionButton from '../ui/ActionButton';
import type { IconName } from '../ui/GlyphIcon';
import SectionHeading from '../ui/SectionHeading';

interface Props {
  title: string;
  action?: { icon: IconName; label: string; onPress: () => void };
  children: ReactNode;
}

export default function DetailSection({ title, action, children }: Props): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading
          title={title}
          action={action && <ActionButton isCompact isFlush variant="text" {...action} />}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
