import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {ButtonRow} from '../controls/Button';
import {DialogHost} from '../dialogs/DialogHost';
import {StatusPill, type Status} from '../feedback/StatusPill';
import {useStyles} from './DetailScreen.styles';
import {ScreenBody} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';
import {ScreenHeader} from './ScreenHeader';
import {useScreenInsets} from './useScreenInsets';

export interface DetailScreenProps {
  title: string;
  subtitle?: string;
  status?: Status;
  /** `IconButton`s at the end of the title row. */
  headerAction?: ReactNode;
  /** `Button`s: a footer on a phone, part of the header at the desk. */
  actions?: ReactNode;
  /** Stays in view below the header while the body scrolls. */
  banner?: ReactNode;
  /** A second column where there is room, else below the children. */
  aside?: ReactNode;
  /** False gives the children the whole body, unpadded. */
  scroll?: boolean;
  children: ReactNode;
}

export function DetailScreen({
  title,
  subtitle,
  status,
  headerAction,
  actions,
  banner,
  aside,
  scroll = true,
  children,
}: DetailScreenProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const hasFooter = !useIsDesk() && Boolean(actions);

  return (
    <DialogHost>
      <ScreenFrame
        header={
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            deskActions={actions}
            trailing={
              <>
                {status && <StatusPill {...status} />}
                {headerAction}
              </>
            }
          />
        }>
        {banner ? <View style={styles.banner}>{banner}</View> : null}
        <ScreenBody
          scroll={scroll}
          aside={aside}
          obscuredHeight={hasFooter ? 0 : insets.bottom}>
          {children}
        </ScreenBody>
        {hasFooter && (
          <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
            <View style={styles.actions}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          </View>
        )}
      </ScreenFrame>
    </DialogHost>
  );
}
