import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

it.each([
  ['Meera', 32],
  ['स्नेहा', 39],
  ['முருகன்', 39],
])('gives a title that names %s a line height of %d', (name, lineHeight) => {
  render(<AppText variant="title">Hello, {name}</AppText>);

  expect(screen.root).toHaveStyle({ lineHeight });
});

it('keeps a date on one line', () => {
  render(<AppText>Due {'7 Jan'}</AppText>);

  expect(screen.toJSON().children).toEqual(['Due ', '7\u00A0Jan']);
});
