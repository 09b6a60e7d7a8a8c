import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({sizes}) => ({
  row: {minHeight: sizes.touchTarget},
  serial: {flex: 1},
}));
