import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, spacing}) => ({
  card: {padding: spacing.md, gap: 10},
  selected: {borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}`},
  facts: {flexDirection: 'row', alignItems: 'center'},
  fact: {flex: 1},
  value: {maxWidth: '60%', textAlign: 'right'},
}));
