import { refusals, type ReportReason, type TargetRef } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { namedAuthorOf } from '~/hooks/blocks';
import type { Post } from '~/hooks/collapsing';
import { useIsReported } from '~/hooks/reports';
import { openSignIn, requireConnection } from '~/hooks/session/sign-in-gate';
import { showToast } from '~/lib/toast';
import { useUser } from '~/store/credentials';
import { useAskReason } from './reasons';

/** Starts a report: the reason in an action sheet, then the note on the Report screen. */
export function useReport(targetType: TargetRef['targetType'], post: Post): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isReported = useIsReported(post.id);
  const askReason = useAskReason();

  const openReport = (reason?: ReportReason): void => {
    navigation.navigate('Report', {
      targetType,
      targetId: post.id,
      ...namedAuthorOf(post),
      ...(reason && { reason }),
    });
  };
  const start = (): void => {
    // iOS cannot present a sheet while Sign-in is closing, so a guest picks the reason on the screen.
    if (!user) openSignIn(() => openReport());
    else if (isReported) showToast(t(refusals.already_reported.message));
    else if (user.status === 'suspended') openReport();
    else askReason(openReport);
  };
  return () => requireConnection(start);
}
