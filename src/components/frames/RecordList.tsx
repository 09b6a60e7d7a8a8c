import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import {useIsCacheComplete, useIsOnline, useSyncNow} from '../../store/hooks';
import {Column} from '../basics/layout';
import {Button} from '../controls/Button';
import {
  EmptyState,
  LoadingState,
  type EmptyStateProps,
} from '../feedback/states';
import {useToast} from '../feedback/useToast';
import {useStyles} from './RecordList.styles';
import {BottomPaddingContext} from './ScreenBody';

/** How far beyond the viewport rows are mounted: FlashList's default on a phone, half of its browser default. */
export const DRAW_DISTANCE = 250;

/** A phone's screenful of cards, which saves a layout pass over FlashList's default of 2. */
const FIRST_RENDER_OPTIONS = {initialDrawBatchSize: 5};

interface ListItem {
  id: string | number;
}

interface RecordListProps<Item extends ListItem> {
  items: readonly Item[];
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item) => ReactElement | null;
  empty: EmptyStateProps;
  /** Scrolls with the rows: filter chips, a summary card. */
  header?: ReactNode;
  /** An empty list also shows the spinner during the first sync. */
  isLoading?: boolean;
  /** Adds a "Load older" button, which needs a connection. */
  onLoadOlder?: (() => unknown) | false;
  onEndReached?: () => void;
  /** The list scrolls to its top when this changes; pass the search text and filter. */
  scrollResetKey?: string;
}

function getItemKey(item: ListItem): string {
  return String(item.id);
}

/** Pads FlashList's own container, which saves a view in each row. */
function RowCell({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[style, styles.row]} />;
}

function EmptyList({
  isLoading,
  ...emptyProps
}: EmptyStateProps & {isLoading?: boolean}) {
  const isOnline = useIsOnline();
  const isFirstSync = !useIsCacheComplete();
  return isLoading || (isFirstSync && isOnline) ? (
    <LoadingState />
  ) : (
    <EmptyState {...emptyProps} />
  );
}

/** A virtualized list of cards. Pulling it down syncs. */
export function RecordList<Item extends ListItem>({
  items,
  renderItem,
  empty,
  header,
  isLoading,
  onLoadOlder,
  onEndReached,
  scrollResetKey,
}: RecordListProps<Item>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingBottom = useContext(BottomPaddingContext);
  const toast = useToast();
  const syncNow = useSyncNow();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  async function refreshList() {
    setIsRefreshing(true);
    try {
      toast.showOutcome(await syncNow());
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_RENDER_OPTIONS}
      keyExtractor={getItemKey}
      renderItem={({item}) => renderItem(item)}
      CellRendererComponent={RowCell}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {header}
        </Column>
      }
      ListEmptyComponent={<EmptyList {...empty} isLoading={isLoading} />}
      ListFooterComponent={
        <Column style={[styles.footer, {paddingBottom}]}>
          {onLoadOlder && (
            <Button
              needsConnection
              variant="text"
              icon="history"
              label={t('common.loadOlder')}
              onPress={onLoadOlder}
            />
          )}
        </Column>
      }
      onEndReached={onEndReached}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      keyboardShouldPersistTaps="handled"
      // Anchoring would hide a new first row, and keep the old offset after a search.
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}
