import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { use, useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useDispatch } from 'react-redux';
import { renderQueryResults } from '../store/renderQueryResults';
import { ScreenVisibilityContext } from '../store/ScreenVisibilityContext';
import type { AppStore } from '../store/createStore';

/** True under a sheet and during a back gesture, where a screen shows without having the focus. */
function useIsPresented(): boolean {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const [isPresented, setIsPresented] = useState(false);
  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) =>
        // A tab emits this event too, with no data.
        setIsPresented(data?.closing === false),
      ),
    [navigation],
  );
  return isPresented;
}

/** Tells the queries of a screen whether the user can see it. */
export default function ScreenVisibility({ children }: PropsWithChildren) {
  const dispatch = useDispatch<AppStore['dispatch']>();
  const { key } = useRoute();
  const isParentVisible = use(ScreenVisibilityContext);
  const isSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.key === key,
  );
  const isPresented = useIsPresented();
  const isVisible = isParentVisible && (isSelected || isPresented);

  // The effects of the children, which start their queries, run before this one.
  useEffect(() => {
    if (isVisible) {
      renderQueryResults(dispatch);
    }
  }, [dispatch, isVisible]);

  return (
    <ScreenVisibilityContext value={isVisible}>
      {children}
    </ScreenVisibilityContext>
  );
}
