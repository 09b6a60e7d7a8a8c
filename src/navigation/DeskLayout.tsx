import {
  getFocusedRouteNameFromRoute,
  type Route,
} from '@react-navigation/native';
import {useContext, type ReactElement} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EmptyState} from '../components';
import {useTranslation} from '../i18n/useTranslation';
import {assignPanes, isListRoute} from './assignPanes';
import {useStyles} from './DeskLayout.styles';
import {
  HasBackButtonContext,
  IsPaneHiddenContext,
  SelectedRoutesContext,
} from './pane';
import {SideBar} from './SideBar';
import {RouteTableContext} from './useCanOpen';
import {useVisibleTabs} from './useVisibleTabs';

/** Each row opened adds a stack entry for the browser's Back; only the latest stay mounted. */
const MOUNTED_SCREEN_COUNT = 4;

export interface DeskLayoutProps {
  state: {routes: readonly Route<string>[]};
  descriptors: Record<string, {render(): ReactElement}>;
}

/** Draws the root stack as a side bar, a list pane and a main pane. */
export function DeskLayout({
  state: {routes: stack},
  descriptors,
}: DeskLayoutProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const routes = useContext(RouteTableContext);
  const firstTabName = useVisibleTabs()[0]?.name ?? 'More';
  const names = stack.map(route =>
    route.name === 'Tabs'
      ? getFocusedRouteNameFromRoute(route) ?? firstTabName
      : route.name,
  );
  const tabsIndex = stack.map(route => route.name).lastIndexOf('Tabs');
  const {listIndex, mainIndex} = assignPanes(routes, names);
  const selectedRoutes =
    listIndex === undefined ? [] : stack.slice(listIndex + 1);

  function renderPane(route: Route<string>, index: number) {
    const isOpenedFromList =
      listIndex !== undefined &&
      index > listIndex &&
      (index - 1 === listIndex || names[index - 1] === route.name);
    const isHidden = index !== listIndex && index !== mainIndex;
    const isList =
      index !== mainIndex && isListRoute(routes, names[index] ?? '');
    const isRecent = index >= stack.length - MOUNTED_SCREEN_COUNT;
    const isMounted =
      route.name === 'Tabs' || (index > tabsIndex && (isList || isRecent));

    return (
      isMounted && (
        <View
          key={route.key}
          aria-hidden={isHidden || undefined}
          style={[
            isList ? styles.listPane : styles.mainPane,
            isHidden && styles.hidden,
          ]}>
          <HasBackButtonContext value={!isOpenedFromList}>
            <IsPaneHiddenContext value={isHidden}>
              {descriptors[route.key]?.render()}
            </IsPaneHiddenContext>
          </HasBackButtonContext>
        </View>
      )
    );
  }

  return (
    <SafeAreaView style={styles.desk}>
      <SideBar activeName={names[tabsIndex] ?? firstTabName} />
      <View role="main" style={styles.panes}>
        <SelectedRoutesContext value={selectedRoutes}>
          {stack.map(renderPane)}
        </SelectedRoutesContext>
        {mainIndex === undefined && (
          <View style={styles.mainPane}>
            <EmptyState
              icon="touch-app"
              title={t('common.nothingSelected.title')}
              message={t('common.nothingSelected.message')}
            />
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}
