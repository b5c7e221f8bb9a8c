import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BundledDocumentName } from '../bridge/bundledDocumentApi';
import type { Snapshot } from '../history/model';

export type AppRoutes = {
  Library: undefined;
  GlobalSearch: undefined;
  /** Shows the store's active document, whose URI can change while it is open. */
  Document: undefined;
  VersionHistory: undefined;
  Version: { snapshot: Snapshot };
  ConflictComparison: { copyUri: string };
  Settings: undefined;
  RecentlyDeleted: undefined;
  BundledDocument: { name: BundledDocumentName };
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Name
>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<AppRoutes>
>;
