import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(() => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 13,
  },
}));
