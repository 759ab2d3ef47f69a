import { useEffect, useEffectEvent } from 'react';
import type { TabScreenProps } from '../../navigation/routes';

/** Passes the `tag` route parameter to `onTag`, then clears it so that the same tag can repeat. */
export function useRouteTag(
  { navigation, route }: TabScreenProps<'Gigs'>,
  onTag: (tag: string) => void,
): void {
  const applyTag = useEffectEvent(onTag);
  const tag = route.params?.tag;
  useEffect(() => {
    if (tag === undefined) return;
    applyTag(tag);
    navigation.setParams({ tag: undefined });
  }, [tag, navigation]);
}
