import {createStyles} from '../../../theme/createStyles';

export const PIN_SIZE = 48;
/** The tip of the pin glyph is 2/24 above the bottom of its box. */
const PIN_TIP_OFFSET = (PIN_SIZE * 22) / 24;

export const useStyles = createStyles(({radius}) => ({
  map: {flex: 1, overflow: 'hidden', borderRadius: radius.control},
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: -PIN_TIP_OFFSET,
    pointerEvents: 'none',
  },
}));
