import {useEffect, useState} from 'react';
import {useAppNavigation} from './useAppNavigation';

/** `markSaved` closes the screen after a render in which `isSaved` can disable its `DiscardGuard`. */
export function useCloseOnSave(): {isSaved: boolean; markSaved: () => void} {
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);
  return {isSaved, markSaved: () => setIsSaved(true)};
}
