import {useContext, type ReactNode} from 'react';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {HasBackButtonContext} from '../../navigation/pane';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';
import {Button} from '../controls/Button';
import {FLOATING_BUTTON_SIZE, useStyles} from './ListScreen.styles';
import {ScreenBody} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';
import {ScreenHeader} from './ScreenHeader';
import {SyncBadge} from './SyncBadge';
import {useScreenInsets} from './useScreenInsets';

interface AddAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ListScreenProps {
  title: string;
  subtitle?: string;
  /** 1 keeps the header's height constant while the subtitle changes. */
  maxSubtitleLines?: number;
  /** Below the title: a `SearchField`, `Segments` or both. */
  headerContent?: ReactNode;
  /** `IconButton`s at the end of the title row. */
  headerAction?: ReactNode;
  /** A floating button on a phone and a header button at the desk. */
  addAction?: AddAction | false;
  /** Puts the children in a padded scroll view. Leave it off for a `RecordList` or a map. */
  scroll?: boolean;
  /** With `scroll`: a second column where there is room, else below the children. */
  aside?: ReactNode;
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of a tab, or of a list that opens from one. */
export function ListScreen({
  title,
  subtitle,
  maxSubtitleLines,
  headerContent,
  headerAction,
  addAction,
  scroll = false,
  aside,
  isFullWidth,
  children,
}: ListScreenProps) {
  const styles = useStyles();
  const {colors, spacing} = useTheme();
  const isDesk = useIsDesk();
  const insets = useScreenInsets();
  const isTab = !useContext(HasBackButtonContext);
  const floatingAction = !isDesk && addAction;
  const floatingBottom = insets.bottom + spacing.xl;

  return (
    <ScreenFrame
      isFullWidth={isFullWidth}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          maxSubtitleLines={maxSubtitleLines}
          trailing={
            <>
              {headerAction}
              {isTab && !isDesk && <SyncBadge />}
            </>
          }
          deskActions={addAction && <Button icon="add" {...addAction} />}>
          {headerContent}
        </ScreenHeader>
      }>
      <ScreenBody
        scroll={scroll}
        aside={aside}
        obscuredHeight={
          floatingAction ? floatingBottom + FLOATING_BUTTON_SIZE : insets.bottom
        }>
        {children}
      </ScreenBody>
      {floatingAction && (
        <Touchable
          aria-label={floatingAction.label}
          onPress={() => floatingAction.onPress()}
          style={[
            styles.floatingButton,
            {bottom: floatingBottom, right: insets.right + spacing.xl},
          ]}>
          <Icon
            name={floatingAction.icon ?? 'add'}
            size={28}
            color={colors.onPrimary}
          />
        </Touchable>
      )}
    </ScreenFrame>
  );
}
