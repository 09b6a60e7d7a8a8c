import type {ReactNode} from 'react';
import {Card} from './Card';
import {DividedList} from './DividedList';
import {useStyles} from './MenuCard.styles';

/** A card of `MenuRow`s. */
export function MenuCard({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <Card style={styles.menu}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}
