import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

// Only the DOM reads `inert` and `visibility`.
const coveredProps = { 'aria-hidden': true, inert: true };
const coveredStyle = { visibility: 'hidden' } as ViewStyle;

interface CoverableViewProps extends ViewProps {
  isCovered: boolean;
}

/** While covered, it is out of reach of the keyboard and screen readers, and keeps its scroll positions. */
export default function CoverableView({
  isCovered,
  style,
  ...viewProps
}: CoverableViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      {...(isCovered && coveredProps)}
      collapsable={false}
      style={[style, isCovered && coveredStyle]}
    />
  );
}
