import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { translateError } from '../../i18n/translate-error';
import { spacing } from '../../themes/tokens';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query result that decides what a screen shows. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): PromiseLike<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

function QueryError({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? TriangleAlert : CloudOff}
      tone={isOnline ? 'danger' : 'warning'}
      title={t(isOnline ? 'common.loadFailed' : 'common.offlineTitle')}
      message={translateError(t, query.error)}
      action={{
        label: t('common.retry'),
        icon: RefreshCw,
        variant: 'secondary',
        onPress: query.refetch,
      }}
    />
  );
}

function StaleDataNotice({
  loadedAtMs,
  onRetry,
}: {
  loadedAtMs: number;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const time = useFormatters().formatDateTime(loadedAtMs);
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        icon={CloudOff}
        message={t(isOnline ? 'common.staleData' : 'common.offlineData', { time })}
        onPress={isOnline ? onRetry : undefined}
      />
    </View>
  );
}

/** Renders the loading, error and offline states of a query, and its data through `children`. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  useRefetchOnFocus(query);
  const hasFailed = query.error !== undefined && !query.isFetching;
  if (query.currentData === undefined) {
    return hasFailed ? <QueryError query={query} /> : skeleton;
  }
  return (
    <>
      {(hasFailed || !isOnline) && query.fulfilledTimeStamp !== undefined && (
        <StaleDataNotice loadedAtMs={query.fulfilledTimeStamp} onRetry={query.refetch} />
      )}
      {children(query.currentData)}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
