import {createStyles} from '../../../theme/createStyles';

export const CELL_GAP = 6;

export const useStyles = createStyles(({radius, sizes, tones}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_GAP / 2},
  slot: {padding: CELL_GAP / 2},
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: tones.green.accent,
  },
  readOnlyCell: {minHeight: 38, borderRadius: radius.inset},
  used: {backgroundColor: tones.blue.solid, borderColor: tones.blue.solid},
  selected: {
    backgroundColor: tones.green.solid,
    borderColor: tones.green.solid,
  },
}));
