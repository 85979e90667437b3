import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useConnection';
import type { ListQuery, NextPage } from '@/types/query';

import { AppText } from './AppText';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { QueryFallback } from './QueryFallback';
import { RowGroupItem } from './RowGroup';
import { CardsSkeleton, RowsSkeleton } from './Skeleton';
import { TextButton } from './TextButton';
import { useScrollProps } from './useScrollProps';

/** Skips the cells whose item and `renderItem` are unchanged. FlatList has this prop, but its default types omit it. */
const MEMOIZED_CELL_PROPS = { strictMode: true };

interface QueryListProps<Item> {
  query: ListQuery<Item>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: EmptyStateProps | null;
  /** Draws the items as the rows of one card, not as separate cards. */
  isGrouped?: boolean;
  /** Scrolls with the list. */
  header?: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualised list that pages as it scrolls, with every state and pull to refresh. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  isGrouped,
  header,
  skeleton,
}: QueryListProps<Item>): ReactNode {
  const scrollProps = useScrollProps(isGrouped ? 0 : SPACING.md, query.refetch);
  const itemCount = query.data?.length ?? 0;
  const requestNextPage = useNextPageRequest(itemCount, query.nextPage);
  const fallback = (
    <QueryFallback query={query} skeleton={skeleton ?? (isGrouped ? <RowsSkeleton /> : <CardsSkeleton />)} />
  );

  return (
    <FlatList
      {...scrollProps}
      {...MEMOIZED_CELL_PROPS}
      keyboardDismissMode="on-drag"
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        isGrouped ? (
          <RowGroupItem isFirst={index === 0} isLast={index === itemCount - 1}>
            {renderItem(item)}
          </RowGroupItem>
        ) : (
          renderItem(item)
        )
      }
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={isGrouped && styles.groupedHeader}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={query.data ? empty && <EmptyState {...empty} /> : fallback}
      ListFooterComponent={query.nextPage && <NextPageFooter nextPage={query.nextPage} />}
      onEndReached={requestNextPage}
    />
  );
}

/** FlatList reports its end only once, so a request that arrives during a refetch or offline waits its turn. */
function useNextPageRequest(itemCount: number, nextPage: NextPage | undefined): () => void {
  const isOnline = useIsOnline();
  const [itemCountAtRequest, setItemCountAtRequest] = useState<number>();
  const isRequested = itemCountAtRequest === itemCount;
  useEffect(() => {
    if (isRequested && isOnline && nextPage && !nextPage.isFetching && !nextPage.hasFailed) nextPage.load();
  }, [isRequested, isOnline, nextPage]);
  return () => setItemCountAtRequest(itemCount);
}

function NextPageFooter({ nextPage }: { nextPage: NextPage }): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <AppText variant="caption" color="textTertiary" align="center" style={styles.footer}>
        More will load when you’re back online.
      </AppText>
    );
  }
  if (nextPage.hasFailed && !nextPage.isFetching)
    return <TextButton label="Couldn’t load more · Retry" onPress={nextPage.load} />;
  return <ActivityIndicator color={colors.primary} aria-label="More to load" style={styles.footer} />;
}

const styles = StyleSheet.create({ groupedHeader: { marginBottom: SPACING.md }, footer: { padding: SPACING.lg } });
