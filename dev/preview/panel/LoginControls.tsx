import axios from 'axios';
import { TEST_LOGINS } from '../../testLogins';
import { previewServices } from '../previewServices';
import { PanelSection } from './controls';

async function signInAs(credentials: { email: string; password: string }): Promise<void> {
  const response = await axios.post(`${previewServices.apiUrl}/auth/login`, credentials);
  await previewServices.secrets.writeSecret(JSON.stringify(response.data));
  window.location.reload();
}

export function LoginControls() {
  return (
    <PanelSection title="Test logins">
      <button onClick={() => signInAs(TEST_LOGINS.premium)}>Alex (premium)</button>
      <button onClick={() => signInAs(TEST_LOGINS.free)}>Sam (free, two cars)</button>
      <button onClick={() => signInAs(TEST_LOGINS.private)}>Nina (private)</button>
    </PanelSection>
  );
}
