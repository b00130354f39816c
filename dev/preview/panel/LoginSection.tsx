import { useState, type ReactElement } from 'react';
import { SAMPLE_INVITE_CODE, TEST_LOGINS } from '../../seed/testLogins';

/** Types the credentials into the app's own sign-in form. Returns false when that form is not shown. */
function submitSignInForm(email: string, password: string): boolean {
  const phoneDocument = document.querySelector('iframe')?.contentDocument;
  const emailInput = phoneDocument?.querySelector<HTMLInputElement>('input[autocomplete=email]');
  const passwordInput = phoneDocument?.querySelector<HTMLInputElement>(
    'input[autocomplete=current-password]',
  );
  if (!emailInput || !passwordInput) return false;
  typeInto(emailInput, email);
  typeInto(passwordInput, password);
  passwordInput.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  return true;
}

function typeInto(input: HTMLInputElement, text: string): void {
  input.focus();
  input.select();
  input.ownerDocument.execCommand('insertText', false, text);
}

export function LoginSection(): ReactElement {
  const [isFormMissing, setIsFormMissing] = useState(false);
  return (
    <section>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({ label, email, password }) => (
        <button
          key={email}
          title={`${email} / ${password}`}
          onClick={() => setIsFormMissing(!submitSignInForm(email, password))}
        >
          {label}
        </button>
      ))}
      {isFormMissing && <p role="alert">Sign out first: Profile, Settings, Sign out.</p>}
      <p>
        Invite code: <code>{SAMPLE_INVITE_CODE}</code>
      </p>
    </section>
  );
}
