import { render, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakes/api';
import { createFakeServices } from '../../../test/fakes/services';
import { ServicesContext } from '../../context/ServicesContext';
import { Avatar } from './Avatar';

it.each([
  ['Frank Ulloa', 1],
  ['Former user', 0],
])('for the name "%s", renders the initials %i time(s)', (name, expectedCount) => {
  render(
    <ServicesContext value={createFakeServices(createFakeApi())}>
      <Avatar name={name} />
    </ServicesContext>,
  );

  expect(screen.queryAllByText('FU', { includeHiddenElements: true })).toHaveLength(expectedCount);
});
