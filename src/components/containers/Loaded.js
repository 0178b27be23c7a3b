import { NotLoaded } from '@components/common';
import { useFresh } from '@hooks/useRefetch';

/** Keeps a server store fresh, and renders `children(data)` once there is any. */
const Loaded = ({ store, children }) => {
  const { data, problem } = useFresh(store);
  return data ? children(data) : <NotLoaded problem={problem} onRetry={store.refresh} />;
};

export default Loaded;
