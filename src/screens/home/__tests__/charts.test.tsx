import {render, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {lightColors, lightTones} from '../../../theme/colors';
import {ColumnChart, DonutChart, StackedBar} from '../components/charts';

function listMarks() {
  return screen.UNSAFE_queryAllByType(Path).map(({props}) => props);
}

function createValues(green: number, amber: number, red: number) {
  return [
    {value: green, tone: 'green'},
    {value: amber, tone: 'amber'},
    {value: red, tone: 'red'},
  ];
}

describe.each([
  ['DonutChart', DonutChart, [lightColors.panelInset]],
  ['ColumnChart', ColumnChart, []],
  ['StackedBar', StackedBar, [lightColors.panelInset]],
])('%s', (_name, Chart, emptyFills) => {
  test('draws one mark for each value above zero', () => {
    render(<Chart values={createValues(50000, 0, 1)} height={60} />);
    expect(listMarks().map(({fill}) => fill)).toEqual([
      lightTones.green.accent,
      lightTones.red.accent,
    ]);
  });

  test('draws no coloured mark for a company without records', () => {
    render(<Chart values={createValues(0, 0, 0)} height={60} />);
    expect(listMarks().map(({fill}) => fill)).toEqual(emptyFills);
  });

  // The native path parser throws on a coordinate that is not a number.
  test.each([
    [1, 0, 0],
    [1, 1e13, 1],
  ])('has finite paths for %d, %d and %d', (green, amber, red) => {
    render(<Chart values={createValues(green, amber, red)} height={60} />);
    expect(
      listMarks()
        .map(({d}) => d)
        .join(),
    ).toMatch(/^[MLAZz\d\s,.e-]+$/);
  });
});
