import { render, screen } from '@testing-library/react-native';

import { ItemCountContext, ListCell } from '../ListCell';

test.each([
  [3, 1],
  [2, 0],
])(
  'a late layout event of index 2 with itemCount %i calls onLayout %i times',
  (itemCount, expectedCallCount) => {
    const itemCountRef = { current: 3 };
    const onLayout = jest.fn();
    render(
      <ItemCountContext value={itemCountRef}>
        <ListCell index={2} onLayout={onLayout} />
      </ItemCountContext>,
    );

    itemCountRef.current = itemCount;
    screen.root.props.onLayout({});

    expect(onLayout).toHaveBeenCalledTimes(expectedCallCount);
  },
);
