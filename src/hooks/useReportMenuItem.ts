import { useDialogs, useToast, type IconName, type MenuItem } from '../components/ui';
import {
  api,
  type ReportReason,
  type ReportSubjectType,
} from '../services/api/generated/endpoints';
import { useAppDispatch } from '../store/hooks';

const REASONS: { reason: ReportReason; label: string; icon: IconName }[] = [
  { reason: 'spam', label: 'Spam, scam or fake', icon: 'megaphone-outline' },
  { reason: 'harassment', label: 'Harassment or hate', icon: 'hand-left-outline' },
  { reason: 'dangerous', label: 'Street racing or other danger', icon: 'warning-outline' },
  { reason: 'inappropriate', label: 'Nudity or violence', icon: 'eye-off-outline' },
  { reason: 'other', label: 'Something else', icon: 'ellipsis-horizontal' },
];

/** Returns a function that builds the "Report" item of a record's menu. */
export function useReportMenuItem(): (
  subjectType: ReportSubjectType,
  subjectId: string,
) => MenuItem {
  const dispatch = useAppDispatch();
  const { showMenu } = useDialogs();
  const { showToast, showError } = useToast();

  return (subjectType, subjectId) => {
    function sendReport(reason: ReportReason): void {
      dispatch(api.endpoints.createReport.initiate({ body: { subjectType, subjectId, reason } }))
        .unwrap()
        .then(() => showToast("Thanks. We'll take a look."), showError);
    }
    const reasonItems = REASONS.map(({ reason, ...item }) => ({
      ...item,
      onPress: () => sendReport(reason),
    }));
    return {
      label: `Report ${subjectType}`,
      icon: 'flag-outline',
      onPress: () => showMenu("What's wrong?", reasonItems),
    };
  };
}
