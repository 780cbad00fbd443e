import {SECOND_MS} from '@nowish/contract';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {noticeActionPressed, noticeDismissed} from '../../store/notices/slice';
import {SIZES, SPACING} from '../../theme';
import Toast from '../shared/Toast';

const NOTICE_DURATION_MS = 5 * SECOND_MS;
const ACTION_NOTICE_DURATION_MS = 12 * SECOND_MS;

/** Shows the current notice below the header, where neither the keyboard nor a footer can cover it. */
export default function NoticeHost(): React.JSX.Element | null {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const notice = useAppSelector(state => state.notices.current);

  useEffect(() => {
    if (!notice) return;
    const durationMs = notice.actionLabel ? ACTION_NOTICE_DURATION_MS : NOTICE_DURATION_MS;
    const timer = setTimeout(() => dispatch(noticeDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) return null;
  return (
    <Toast
      key={notice.id}
      message={notice.message}
      action={
        notice.actionLabel
          ? {label: notice.actionLabel, onPress: () => dispatch(noticeActionPressed())}
          : undefined
      }
      onDismiss={() => dispatch(noticeDismissed())}
      style={[styles.toast, {top: insets.top + SIZES.header}]}
    />
  );
}

const styles = StyleSheet.create({
  toast: {position: 'absolute', left: SPACING.md, right: SPACING.md},
});
