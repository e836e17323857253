import { useNavigation } from '@react-navigation/native';
import type { ApplicationKind } from '@tapak/core/rules/application-state';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { postToast } from '../../../shared/components';
import { usePorts } from '../../../shared/hooks';
import type { StackNavigation } from '../../../shared/navigation/routeTypes';
import {
  useSubmitApplicationMutation,
  type ApplicationDraft,
} from '../services/applicationEndpoints';

interface ApplicationSubmission {
  /** Replaces the form with the stored application. Rejects with an `ApiFailure`. */
  submitDraft(draft: ApplicationDraft): Promise<void>;
  /** From 0 to 1 while attachments are being sent, and null otherwise. */
  uploadedFraction: number | null;
}

export function useApplicationSubmission(kind: ApplicationKind): ApplicationSubmission {
  const { t } = useTranslation('applications');
  const { createId, playHaptic } = usePorts();
  const navigation = useNavigation<StackNavigation>();
  const [submitApplication, { isLoading, originalArgs }] = useSubmitApplicationMutation();
  const [fraction, setFraction] = useState(0);
  // A retry reuses its id. An edited draft gets a new one, or the server would ignore the edit.
  const clientIdsByDraft = useRef(new Map<string, string>());

  async function submitDraft(draft: ApplicationDraft): Promise<void> {
    const draftKey = JSON.stringify(draft);
    const clientId = clientIdsByDraft.current.get(draftKey) ?? createId();
    clientIdsByDraft.current.set(draftKey, clientId);

    setFraction(0);
    const request = { kind, draft: { ...draft, clientId }, onProgress: setFraction };
    const { id } = await submitApplication(request).unwrap();
    playHaptic('success');
    postToast(t('form.submitted'));
    if (navigation.isFocused()) navigation.replace('ApplicationDetail', { id });
  }

  const isUploading = isLoading && Boolean(originalArgs?.draft.attachments.length);
  return { submitDraft, uploadedFraction: isUploading ? fraction : null };
}
