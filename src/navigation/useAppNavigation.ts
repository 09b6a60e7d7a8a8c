import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useContext, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {useIsDesk} from './LayoutProvider';
import {RouteKeyContext} from './pane';
import {
  isTabName,
  type RouteName,
  type RouteParams,
  type TabName,
} from './routeParams';
import {useChangedForms} from './unsavedChanges';

type ParamsArgument<Name extends RouteName> =
  undefined extends RouteParams[Name]
    ? [params?: RouteParams[Name]]
    : [params: RouteParams[Name]];

export interface AppNavigation {
  /** Opens a screen on top of the stack, or returns to a tab. */
  navigate<Name extends RouteName>(
    name: Name,
    ...params: ParamsArgument<Name>
  ): void;
  /** Swaps the calling screen for another, such as a form for the record that it created. */
  replace<Name extends Exclude<RouteName, TabName>>(
    name: Name,
    ...params: ParamsArgument<Name>
  ): void;
  /** Updates the calling screen's params, and with them its URL. */
  setParams(params: Record<string, string | undefined>): void;
  goBack(): void;
}

/** Typed navigation to any route, from a screen or from a background component. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const callerKey = useContext(RouteKeyContext);
  const changedForms = useChangedForms();
  const isDesk = useIsDesk();

  return useMemo(() => {
    function pushRoute(name: string, params: object | undefined) {
      const state = container?.getRootState();
      const topRoute = state?.routes.at(-1);
      const isAlreadyOpen =
        topRoute?.name === name &&
        shallowEqual(topRoute.params ?? {}, params ?? {});
      if (!state || isAlreadyOpen) {
        return;
      }
      if (callerKey && changedForms.hasForms() && !navigation.isFocused()) {
        // A desk list is replacing a changed form. Removing the form makes it ask first.
        const callerIndex = Math.max(
          0,
          state.routes.findIndex(route => route.key === callerKey),
        );
        const routes = [
          ...state.routes.slice(0, callerIndex + 1),
          {key: `${name}-${topRoute?.key}`, name, params},
        ];
        container?.dispatch(
          CommonActions.reset({...state, routes, index: routes.length - 1}),
        );
      } else {
        container?.dispatch(StackActions.push(name, params));
      }
    }

    function openTab(name: TabName, params: object | undefined) {
      const tabsParams = {screen: name, params};
      const isCovered =
        container?.getRootState()?.routes.at(-1)?.name !== 'Tabs';
      // Popping erases the browser's history entries, so the desk pushes the tabs
      // again. A changed form is popped all the same, which makes it ask first.
      container?.dispatch(
        isDesk && isCovered && !changedForms.hasForms()
          ? StackActions.push('Tabs', tabsParams)
          : CommonActions.navigate('Tabs', tabsParams, {pop: true}),
      );
    }

    return {
      navigate(name, ...[params]) {
        if (isTabName(name)) {
          openTab(name, params);
        } else {
          pushRoute(name, params);
        }
      },
      replace: (name, ...[params]) =>
        navigation.dispatch(StackActions.replace(name, params)),
      setParams: params => navigation.dispatch(CommonActions.setParams(params)),
      goBack() {
        // A screen stays mounted while it slides out, so a second tap would pop another one.
        if (navigation.isFocused() && navigation.canGoBack()) {
          navigation.goBack();
        }
      },
    };
  }, [navigation, container, callerKey, changedForms, isDesk]);
}
