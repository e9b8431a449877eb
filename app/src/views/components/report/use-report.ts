import type { ReportReason, TargetRef } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import { openSignIn, requireConnection } from '~/hooks/session/sign-in-gate';
import { useUser } from '~/store/credentials';
import { useAskReason } from './reasons';

/** Starts a report: the reason in an action sheet, then the note on the Report screen. */
export function useReport(target: TargetRef): () => void {
  const navigation = useNavigation();
  const user = useUser();
  const askReason = useAskReason();
  const openReport = (reason?: ReportReason): void => {
    const params = reason ? { ...target, reason } : target;
    navigation.navigate('Report', params);
  };
  // iOS cannot present a sheet while Sign-in is closing, so a guest picks the reason on the screen.
  return () =>
    requireConnection(() => (user ? askReason(openReport) : openSignIn(() => openReport())));
}
