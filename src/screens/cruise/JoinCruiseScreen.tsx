import { useCallback, useEffect } from 'react';
import { InviteCodeForm } from '../../components/cruise/InviteCodeForm';
import { InvitePreview } from '../../components/cruise/InvitePreview';
import { LoadingScreen } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { usePreviewCruiseMutation } from '../../services/api/generated/endpoints';

/** A typed code and a link both lead to the preview. Only its button joins the cruise. */
export function JoinCruiseScreen({ navigation, route }: RootStackScreenProps<'JoinCruise'>) {
  const linkedCode = route.params.inviteCode;
  const [previewCruise, { data: invite, error }] = usePreviewCruiseMutation();

  const previewLinkedCode = useCallback(() => {
    if (linkedCode) {
      previewCruise({ body: { inviteCode: linkedCode } });
    }
  }, [linkedCode, previewCruise]);
  useEffect(previewLinkedCode, [previewLinkedCode]);

  if (invite) {
    return (
      <InvitePreview
        invite={invite}
        onOpenCruise={cruiseId => navigation.replace('CruiseDetail', { cruiseId })}
      />
    );
  }
  if (linkedCode) {
    return <LoadingScreen title="Join a cruise" error={error} onRetry={previewLinkedCode} />;
  }
  return (
    <InviteCodeForm
      onSubmit={async body => {
        await previewCruise({ body }).unwrap();
      }}
    />
  );
}
