import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect } from 'react';
import type { ListParams } from '../navigation/params/list';
import { useSearchText, type SearchText } from './useSearchText';

type ListRoutes = { List: ListParams };

/** Search text that is mirrored in the route's `search` param, so that it survives a reload. */
export function useRouteSearch(): SearchText {
  const navigation = useNavigation<NavigationProp<ListRoutes>>();
  const paramText = useRoute<RouteProp<ListRoutes>>().params?.search ?? '';
  const search = useSearchText(paramText);
  const { debouncedText } = search;
  useEffect(() => {
    if (debouncedText !== paramText) navigation.setParams({ search: debouncedText || undefined });
  }, [navigation, debouncedText, paramText]);
  return search;
}
