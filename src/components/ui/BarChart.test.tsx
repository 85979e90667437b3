import { render, screen } from '@testing-library/react-native';

import { BarChart } from './BarChart';

function buildBar(label, labelQualifier) {
  const key = `${label} ${labelQualifier}`;
  return { key, label, labelQualifier, value: 5, valueLabel: '5', accessibilityLabel: key };
}

it('qualifies only the labels that two bars share', () => {
  render(<BarChart bars={[buildBar('Jan', '’26'), buildBar('Jul', '’26'), buildBar('Jan', '’27')]} />);

  expect(screen.getByLabelText('Jan ’26')).toHaveTextContent(/Jan’26$/);
  expect(screen.getByLabelText('Jul ’26')).toHaveTextContent(/Jul$/);
  expect(screen.getByLabelText('Jan ’27')).toHaveTextContent(/Jan’27$/);
});
