import type { ReactElement } from 'react';
import LibraryPane from '../components/library/LibraryPane';
import Screen from '../components/Screen';

export default function LibraryScreen(): ReactElement {
  return (
    <Screen>
      <LibraryPane />
    </Screen>
  );
}
