import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { modalOpened } from '../../store/modalSlice';
import Card from '../Card';
import LinkRow from '../LinkRow';
import ListRow from '../ListRow';

export default function HistorySettings(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <Card>
      <LinkRow
        title="Recently deleted"
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
      <ListRow
        title="Clear history"
        color="error"
        onPress={() => dispatch(modalOpened({ type: 'clearHistory' }))}
      />
    </Card>
  );
}
