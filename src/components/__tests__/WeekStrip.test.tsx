import { fireEvent, render, screen } from '@testing-library/react-native';

import { WeekdaySelector, WeekStrip } from '../WeekStrip';

describe('WeekStrip', () => {
  it('gives done and missed precedence over planned', () => {
    render(<WeekStrip doneWeekdays={[1]} missedWeekdays={[3]} plannedWeekdays={[1, 3, 7]} />);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'This week: Monday done, Wednesday missed, Sunday planned',
    );
  });
});

describe('WeekdaySelector', () => {
  it.each([
    ['inserts an unselected day in order', 'Wednesday', [1, 3, 5]],
    ['removes a selected day', 'Friday', [1]],
  ])('%s', (_behaviour, name, expected) => {
    const onChange = jest.fn();
    render(<WeekdaySelector value={[1, 5]} onChange={onChange} />);

    fireEvent.press(screen.getByRole('checkbox', { name }));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});
