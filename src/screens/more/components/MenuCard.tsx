import type {ReactNode} from 'react';
import {Card, DividedList} from '../../../components';
import {useStyles} from '../MoreScreen.styles';

export function MenuCard({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <Card style={styles.menu}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}
