import { render, screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

it.each([
  [false, [[true]]],
  [true, []],
])(
  'with isDisabled %p, a press on the label calls onChange with %j',
  async (isDisabled, expected) => {
    const onChange = jest.fn();
    render(<SwitchRow label="Email" value={false} isDisabled={isDisabled} onChange={onChange} />);

    await userEvent.press(screen.getByText('Email'));

    expect(onChange.mock.calls).toEqual(expected);
  },
);
