import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  card: {padding: 0, gap: 0},
  selected: {borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}`},
  content: {padding: spacing.md, gap: 10, borderRadius: radius.card},
  facts: {flexDirection: 'row', alignItems: 'center'},
  fact: {flex: 1},
  value: {maxWidth: '60%', textAlign: 'right'},
  controls: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
}));
