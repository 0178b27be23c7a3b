import { NotLoaded } from '@components/common';
import CardList from './CardList';

const NO_ROWS = [];

/** The list in a paged store. */
const PagedList = ({ store: useStore, empty, onRefresh = useStore.refresh, ...rest }) => {
  const { data, problem } = useStore();
  return (
    <CardList
      rows={data?.items ?? NO_ROWS}
      empty={data ? empty : <NotLoaded problem={problem} onRetry={onRefresh} />}
      onRefresh={onRefresh}
      onMore={data?.nextCursor ? useStore.loadMore : undefined}
      {...rest}
    />
  );
};

export default PagedList;
