import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@components/common';
import { gaps } from '@constants/theme';
import { useTask } from '@hooks/useTask';

const idOf = (row) => row.id;
// These lists gain rows at the top, which should come into view and not be scrolled past.
const LET_ROWS_SHIFT = { disabled: true };

/** A list of any length. Give `onMore` while there are older rows: it runs at the end, or from a button. */
const CardList = ({ rows, renderRow, header, empty, onRefresh, onMore, ...rest }) => {
  const [refresh, isRefreshing] = useTask(onRefresh);
  const [showMore, isLoadingMore] = useTask(onMore);
  // Merely scrolling with no signal earns no toast; the button is still there.
  const showMoreQuietly = () => Promise.allSettled([onMore?.()]);
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={idOf}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        onMore && <ActionButton kind="plain" label="Show older" busy={isLoadingMore} onPress={showMore} />
      }
      maintainVisibleContentPosition={LET_ROWS_SHIFT}
      contentContainerStyle={styles.content}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refresh}
      onEndReached={showMoreQuietly}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: gaps.tight, paddingBottom: gaps.usual },
  header: { paddingHorizontal: gaps.usual, paddingVertical: gaps.tight, gap: gaps.snug },
  row: { paddingHorizontal: gaps.usual, paddingTop: 2, paddingBottom: 10 },
});

export default CardList;
