import { useState } from 'react';
import type { PreviewServices } from '../preview/createPreviewServices';

export function ChallengeControls({ server }: PreviewServices) {
  const [statusText, setStatusText] = useState('');

  function postRequest(path: string, describeCode: (code: string) => string) {
    void fetch(`${server.baseUrl}${path}`, { method: 'POST' })
      .then(response => response.text())
      .then(describeCode, () => 'The dev server is not running.')
      .then(setStatusText);
  }

  function addSamplePlayers() {
    const { membership } = window.preview.store.getState().savedChallenge;
    if (!membership) return setStatusText('Host a challenge in the app first.');
    postRequest(`/dev/challenges/${membership.code}/players`, code => `Sent to ${code}.`);
  }

  return (
    <fieldset>
      <legend>Group challenge</legend>
      <button onClick={addSamplePlayers}>Add sample players</button>
      <button onClick={() => postRequest('/dev/challenges', code => `Join with the code ${code}.`)}>
        Open a sample challenge to join
      </button>
      <output>{statusText}</output>
    </fieldset>
  );
}
