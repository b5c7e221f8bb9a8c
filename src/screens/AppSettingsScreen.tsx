import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import DetailScreen from '../components/DetailScreen';
import SectionLabel from '../components/SectionLabel';
import AboutCard from '../components/settings/AboutCard';
import EditorSettings from '../components/settings/EditorSettings';
import HistorySettings from '../components/settings/HistorySettings';
import ThemeSettings from '../components/settings/ThemeSettings';
import { useBottomPadding } from '../components/useBottomPadding';

export default function AppSettingsScreen(): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <DetailScreen title="Settings">
      <ScrollView contentContainerStyle={bottomPadding}>
        <SectionLabel text="Theme" />
        <ThemeSettings />
        <SectionLabel text="Editor" />
        <EditorSettings />
        <SectionLabel text="History" />
        <HistorySettings />
        <SectionLabel text="About" />
        <AboutCard />
      </ScrollView>
    </DetailScreen>
  );
}
