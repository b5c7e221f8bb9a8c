import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Unlike the Jest preset's mock, it reports `onDismiss` as iOS does. */
export default function FakeModal({
  visible,
  onDismiss,
  children,
  ...viewProps
}) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) {
      reportDismissal();
    }
  }, [visible]);
  return visible ? <View {...viewProps}>{children}</View> : null;
}
