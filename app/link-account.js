import { Redirect } from 'expo-router';
import { useState } from 'react';

import { CodeStep } from '../components/link-account/CodeStep';
import { LinkedStep } from '../components/link-account/LinkedStep';
import { MethodStep } from '../components/link-account/MethodStep';
import { useSession } from '../contexts/SessionContext';

export default function LinkAccountScreen() {
  const session = useSession();
  const [initialUserId] = useState(session?.userId);
  const [email, setEmail] = useState('');
  // Null until a code has been sent to `email`.
  const [resendAt, setResendAt] = useState(null);
  const [completedLink, setCompletedLink] = useState(null);

  // The account was reset while this screen was open, which Profile Setup explains.
  if (session?.lostAccount && session.userId !== initialUserId) {
    return <Redirect href="/onboarding/profile" />;
  }
  if (completedLink) {
    return <LinkedStep isExistingAccount={completedLink.isExistingAccount} />;
  }
  if (resendAt) {
    return (
      <CodeStep
        email={email.trim()}
        resendAt={resendAt}
        onCodeSent={setResendAt}
        onChangeEmail={() => setResendAt(null)}
        onLinked={setCompletedLink}
      />
    );
  }
  return (
    <MethodStep
      email={email}
      onEmailChange={setEmail}
      onCodeSent={setResendAt}
      onLinked={setCompletedLink}
    />
  );
}
