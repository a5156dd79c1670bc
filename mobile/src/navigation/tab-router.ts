import { formatSearchQuery } from '@aste/domain/search-url';
import { isActionHandled, type NavigationState } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';

function getActiveQuery({ routes, index }: Pick<NavigationState, 'routes' | 'index'>): string {
  return formatSearchQuery({ ...routes[index]?.params });
}

/** Gives each search an entry in the browser's history. The default router adds one only for a change of tab. */
export const extendTabRouter: ComponentProps<typeof Tabs>['UNSTABLE_router'] = (router) => ({
  getStateForAction(state, action, options) {
    const result = router.getStateForAction(state, action, options);
    if (action.type !== 'NAVIGATE' || !isActionHandled(result)) return result;
    const isSameSearch = getActiveQuery(state) === getActiveQuery(result.state);
    return isSameSearch ? result : { ...result, browserHistory: { type: 'push' } };
  },
});
