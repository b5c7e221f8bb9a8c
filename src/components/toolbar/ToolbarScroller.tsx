import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface ToolbarScrollerProps {
  children: ReactNode;
}

/** The scroll indicator shows that more buttons follow: always on Android, and at first on iOS. */
export default function ToolbarScroller({
  children,
}: ToolbarScrollerProps): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="always"
      onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
      style={styles.scroller}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
});
