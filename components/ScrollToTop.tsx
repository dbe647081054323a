import {
  NavigationRouteContext,
  useScrollToTop,
} from '@react-navigation/native';
import { use } from 'react';

type Props = { scrollRef: Parameters<typeof useScrollToTop>[0] };

function TabPressListener({ scrollRef }: Props) {
  useScrollToTop(scrollRef);
  return null;
}

/** Scrolls to the top on a press of the current tab. Does nothing outside a route. */
export default function ScrollToTop({ scrollRef }: Props) {
  return use(NavigationRouteContext) ? (
    <TabPressListener scrollRef={scrollRef} />
  ) : null;
}
