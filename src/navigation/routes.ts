import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BundledDocumentName } from '../bridge/bundledDocumentApi';

export type AppRoutes = {
  Library: undefined;
  /** Shows the store's active document, whose URI can change while it is open. */
  Document: undefined;
  Settings: undefined;
  BundledDocument: { name: BundledDocumentName };
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Name
>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<AppRoutes>
>;
