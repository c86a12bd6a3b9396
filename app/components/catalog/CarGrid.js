import { useMemo } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { layout, space } from "../../constants/theme";
import useBottomClearance from "../../hooks/device/useBottomClearance";
import usePullToRefresh from "../../hooks/device/usePullToRefresh";
import { takeover } from "../../utils/takeover";
import Button from "../Button";
import Column from "../Column";
import ErrorState from "../ErrorState";
import LastUpdated from "../LastUpdated";
import Pulse from "../Pulse";
import Spinner from "../Spinner";
import CarCardSkeleton from "./CarCardSkeleton";
import CarRow, { CARD_GAP, intoRows, useCarColumns } from "./CarRow";

const SHORTEST_ROW = 220;

const Gutter = (props) => <Column maxWidth={layout.site} {...props} style={styles.gutter} />;

function Skeletons({ columns }) {
  const row = <CarRow columns={columns} renderCell={() => <CarCardSkeleton />} />;
  return (
    <Pulse role="progressbar" aria-label="Loading cars" accessible style={styles.skeletons}>
      {row}
      {row}
    </Pulse>
  );
}

/**
 * A scrolling grid of a query's cars that mounts only the rows in sight. It shows skeletons, an
 * error, `empty` or "last updated" as they apply, and fetches further pages if the query has any.
 * `renderCar(vehicle, style)` makes a card. Put it in a Screen with `scroll={false}`.
 */
export default function CarGrid({ query, renderCar, header, empty, onHeaderLayout, ref }) {
  const columns = useCarColumns();
  const { height } = useWindowDimensions();
  const cars = query.data?.items ?? query.data;
  const rows = useMemo(() => intoRows(cars ?? [], columns), [cars, columns]);
  const paddingBottom = space.sm + useBottomClearance();

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      query.fetchNextPage({ cancelRefetch: false });
  }

  const waiting = query.isError ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <Skeletons columns={columns} />
  );
  const more =
    query.isFetchNextPageError && !query.isFetching ? (
      <Button
        variant="outline"
        icon="refresh"
        label="More cars didn't load. Try again"
        onPress={() => query.fetchNextPage()}
      />
    ) : (
      <Spinner label="Loading more cars" />
    );

  return (
    <FlatList
      ref={ref}
      data={rows}
      keyExtractor={([first]) => first.id}
      renderItem={({ item }) => (
        <Gutter>
          <CarRow
            columns={columns}
            renderCell={(index, style) => item[index] && renderCar(item[index], style)}
          />
        </Gutter>
      )}
      ListHeaderComponent={
        <Column maxWidth={layout.site} onLayout={onHeaderLayout} style={styles.header}>
          {header}
          <LastUpdated query={query} />
        </Column>
      }
      ListEmptyComponent={<Gutter>{cars ? empty : waiting}</Gutter>}
      ListFooterComponent={query.hasNextPage ? <Gutter>{more}</Gutter> : null}
      onEndReached={handleEndReached}
      onEndReachedThreshold={2}
      refreshControl={usePullToRefresh(query.refetch)}
      initialNumToRender={Math.ceil((height + takeover.scrolled) / SHORTEST_ROW)}
      maxToRenderPerBatch={2}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  gutter: { paddingHorizontal: space.lg, paddingBottom: CARD_GAP },
  skeletons: { gap: CARD_GAP },
});
