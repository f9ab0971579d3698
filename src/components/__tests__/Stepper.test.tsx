import { fireEvent, render, screen } from '@testing-library/react-native';

import { Stepper } from '../Stepper';

describe('Stepper', () => {
  it('clamps an increment to max', () => {
    const onChange = jest.fn();
    render(<Stepper label="Rest" value={50} min={0} max={60} step={15} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Increase Rest' }));

    expect(onChange).toHaveBeenCalledWith(60);
  });

  it('disables the decrement at min', () => {
    render(<Stepper label="Sets" value={1} min={1} max={20} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Decrease Sets' })).toBeDisabled();
  });
});
