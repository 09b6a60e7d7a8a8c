import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(() => ({
  tile: {alignItems: 'center', justifyContent: 'center'},
}));
