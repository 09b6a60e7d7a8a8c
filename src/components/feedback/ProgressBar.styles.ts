import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(() => ({
  bar: {height: 8, borderRadius: 4},
}));
