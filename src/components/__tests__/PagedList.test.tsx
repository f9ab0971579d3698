import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { RefreshControl, Text } from 'react-native';

import { PagedList } from '../PagedList';

function renderList(props: Partial<ComponentProps<typeof PagedList<string>>>): {
  onLoadNextPage: jest.Mock;
} {
  const onLoadNextPage = jest.fn();
  render(
    <PagedList
      aria-label="Workouts"
      data={['Push', 'Pull']}
      renderItem={({ item }) => <Text>{item}</Text>}
      emptyState={<Text>No workouts</Text>}
      onLoadNextPage={onLoadNextPage}
      {...props}
    />,
  );
  return { onLoadNextPage };
}

describe('PagedList', () => {
  it('renders the empty state without rows', () => {
    renderList({ data: [] });

    expect(screen.getByText('No workouts')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', () => {
    const { onLoadNextPage } = renderList({ hasNextPage: true });

    fireEvent(screen.getByLabelText('Workouts'), 'endReached');

    expect(onLoadNextPage).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['after the last page', { hasNextPage: false }],
    ['while a page is loading', { isLoadingNextPage: true }],
    ['while refreshing', { isRefreshing: true }],
    ['after a page failed', { hasNextPageError: true }],
  ])('loads no page on scroll %s', (_condition, props) => {
    const { onLoadNextPage } = renderList({ hasNextPage: true, ...props });

    fireEvent(screen.getByLabelText('Workouts'), 'endReached');

    expect(onLoadNextPage).not.toHaveBeenCalled();
  });

  it('renders a spinner while a page is loading', () => {
    renderList({ hasNextPage: true, isLoadingNextPage: true });

    expect(screen.getByLabelText('Loading more')).toBeOnTheScreen();
  });

  it('retries a failed page from the footer', () => {
    const { onLoadNextPage } = renderList({ hasNextPage: true, hasNextPageError: true });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onLoadNextPage).toHaveBeenCalledTimes(1);
  });

  it('calls onRefresh on pull to refresh', () => {
    const onRefresh = jest.fn();
    renderList({ onRefresh });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(onRefresh).toHaveBeenCalledTimes(1);
  });
});
