import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AppRoutes = {
  Library: undefined;
  /** Shows the store's active document, whose URI can change while it is open. */
  Document: undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Name
>;
