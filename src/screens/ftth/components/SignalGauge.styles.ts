import {createStyles} from '../../../theme/createStyles';

const MARKER_SIZE = 20;

export const useStyles = createStyles(({colors}) => ({
  scale: {flexDirection: 'row', alignItems: 'center', height: MARKER_SIZE},
  band: {height: 10, marginHorizontal: 1, borderRadius: 5},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
