import { useDialogs, useToast } from '../../components/ui';
import { useSetAssistantConsentMutation } from '../../services/api/generated/endpoints';

interface AssistantConsent {
  /** Says what the AI provider receives, and resolves to whether the member agreed. */
  requestConsent(): Promise<boolean>;
  withdrawConsent(): void;
}

export function useAssistantConsent(): AssistantConsent {
  const { confirmAction } = useDialogs();
  const { showToast, showError } = useToast();
  const [setConsent] = useSetAssistantConsentMutation();

  async function requestConsent(): Promise<boolean> {
    const hasConsented = await confirmAction({
      title: 'Share this build with an AI provider?',
      message:
        "To answer, Hoodpin sends an outside AI provider your question, the recent conversation, and the car's details, mods and wishlist. Your name, prices, notes and photos are never sent.",
      confirmLabel: 'Agree and send',
      cancelLabel: 'Not now',
    });
    if (hasConsented) {
      // Not awaited: if the server misses it, the member is only asked again.
      setConsent({ body: { hasConsented } });
    }
    return hasConsented;
  }

  function withdrawConsent(): void {
    setConsent({ body: { hasConsented: false } })
      .unwrap()
      .then(() => showToast("We'll ask before sharing anything again."), showError);
  }

  return { requestConsent, withdrawConsent };
}
