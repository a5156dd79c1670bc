import { formatSearchQuery } from '@aste/domain/search-url';
import { isActionHandled, type NavigationState } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';

function getActiveQuery({ routes, index }: Pick<NavigationState, 'routes' | 'index'>): string {
  return formatSearchQuery({ ...routes[index]?.params });
}

export const extendTabRouter: ComponentProps<typeof Tabs>['UNSTABLE_router'] = (router) => ({
  getStateForAction(state, action, options) {
    const result = router.getStateForAction(state, action, options);
    if (!isActionHandled(result)) return result;

    // Android's back button must keep the current search, and the tab that it opens may still hold an older one.
    if (action.type === 'GO_BACK') {
      const routes = result.state.routes.map((route) => ({ ...route, params: undefined }));
      return { ...result, state: { ...result.state, routes } };
    }
    // Each search is an entry in the browser's history. The default router adds one only for a change of tab.
    const isNewSearch = action.type === 'NAVIGATE' && getActiveQuery(state) !== getActiveQuery(result.state);
    return isNewSearch ? { ...result, browserHistory: { type: 'push' } } : result;
  },
});
