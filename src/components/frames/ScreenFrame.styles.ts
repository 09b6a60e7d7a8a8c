import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, sizes}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {flex: 1, width: '100%', alignSelf: 'center'},
  limited: {maxWidth: sizes.page},
}));
