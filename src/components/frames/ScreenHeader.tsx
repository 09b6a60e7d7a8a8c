import {useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {HasBackButtonContext} from '../../navigation/pane';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePageTitle} from '../../navigation/usePageTitle';
import {Column, Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {IconButton} from '../controls/IconButton';
import {IsOnHeaderContext} from './IsOnHeaderContext';
import {useStyles} from './ScreenHeader.styles';
import {useScreenInsets} from './useScreenInsets';

/** A longer title, such as a greeting, is set in the smaller size. */
const MAX_LARGE_TITLE_LENGTH = 14;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  maxSubtitleLines?: number;
  /** Stays on the title's row. */
  trailing?: ReactNode;
  /** Shown at the desk only. They move below the title when the row is too narrow. */
  deskActions?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  maxSubtitleLines = 2,
  trailing,
  deskActions,
  children,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const insets = useScreenInsets();
  const navigation = useAppNavigation();
  const hasBackButton = useContext(HasBackButtonContext);
  const hasLargeTitle =
    isDesk || (!hasBackButton && title.length <= MAX_LARGE_TITLE_LENGTH);

  usePageTitle(title);

  const titleRow = (
    <Row gap="sm" style={styles.titleRow}>
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          tone="slate"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          aria-level={1}
          variant={hasLargeTitle ? 'title' : 'heading'}
          color={isDesk ? 'text' : 'onPrimary'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color={isDesk ? 'label' : 'headerSubtitle'}
            numberOfLines={maxSubtitleLines}
            maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Row>
  );

  if (isDesk) {
    return (
      <Column style={styles.deskHeader}>
        <Row wrap>
          {titleRow}
          {deskActions ? (
            <Row wrap style={styles.deskActions}>
              {deskActions}
            </Row>
          ) : null}
        </Row>
        {children}
      </Column>
    );
  }
  return (
    <IsOnHeaderContext value={true}>
      <View
        style={[
          styles.band,
          !hasBackButton && styles.tabBand,
          {paddingTop: insets.top},
        ]}>
        <Column
          style={hasBackButton ? styles.detailContent : styles.tabContent}>
          {titleRow}
          {children}
        </Column>
      </View>
    </IsOnHeaderContext>
  );
}
