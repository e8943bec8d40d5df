import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import words from "../strings/common";
import { space } from "../theme";
import Banner from "./Banner";
import Button from "./Button";
import PullToRefresh from "./PullToRefresh";
import ReadStatus from "./ReadStatus";

/**
 * The result of `useList`, with its loading, failed, offline and `empty` states, for a page with
 * `scrolls={false}`. Rows are recycled, so they keep no state of their own.
 */
export default function PagedList({
  list,
  items = list.items,
  renderItem,
  header,
  empty,
  keyOf = (item) => item.id,
}) {
  return (
    <FlashList
      data={items ?? []}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      onEndReached={list.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={list.refresh} />}
      ListHeaderComponent={
        <View style={[styles.stack, styles.item]}>
          {header}
          <ReadStatus read={list} />
          {items?.length === 0 ? empty : null}
        </View>
      }
      ListFooterComponent={
        list.moreError ? (
          <View style={styles.stack}>
            <Banner message={list.moreError.message} />
            <Button look="outline" label={words.tryAgain} onPress={list.loadMore} />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: 36 },
  item: { paddingBottom: space.medium },
  stack: { gap: space.gap },
});
