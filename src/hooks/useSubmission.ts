import { useState } from 'react';

/** Counts the attempts to submit the draft `draftId`. Its errors are shown from the first. */
export function useSubmission(draftId: string) {
  const [submissions, setSubmissions] = useState({ draftId, submitCount: 0 });
  const submitCount = submissions.draftId === draftId ? submissions.submitCount : 0;
  return {
    submitCount,
    isSubmitted: submitCount > 0,
    recordSubmission: () => setSubmissions({ draftId, submitCount: submitCount + 1 }),
    resetSubmissions: () => setSubmissions({ draftId, submitCount: 0 }),
  };
}
